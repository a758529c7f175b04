import type { Collections } from '@earnstile/core';
import { useState } from 'react';
import { useCollection } from '../../store';

const PAGE = 120;

interface History<Items> {
  items: Items | undefined;
  /** There are older items than these. */
  partial: boolean;
  more: () => void;
}

/** The newest items of a long collection, and a way to reach further back. */
export function useHistory<Name extends 'ledger' | 'stubs'>(
  name: Name
): History<Collections[Name]> {
  const [count, setCount] = useState(PAGE);
  const items = useCollection(name, count);
  const partial = items?.length === count;
  return { items, partial, more: () => partial && setCount(count * 2) };
}
