import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { Actions } from './actions';

interface ChoiceProps<State, Field extends keyof State> {
  label: string;
  state: StoreApi<State>;
  field: Field;
  /** The field's values, by the names on their buttons. */
  options: Record<string, State[Field]>;
}

/** Switches one field of a stand-in's state. */
export function Choice<State, Field extends keyof State>({
  label,
  state,
  field,
  options,
}: ChoiceProps<State, Field>): ReactNode {
  const current = useStore(state, (now) => now[field]);
  const entries = Object.entries(options);
  const actions = entries.map(([name, value]) => [
    name,
    () => state.setState((now) => ({ ...now, [field]: value })),
  ]);
  return (
    <Actions
      label={label}
      actions={Object.fromEntries(actions)}
      chosen={entries.find(([, value]) => value === current)?.[0]}
    />
  );
}
