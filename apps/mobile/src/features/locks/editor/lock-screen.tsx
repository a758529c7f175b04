import { ESSENTIALS_ID, newLock, type Lock } from '@earnstile/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../../shell/not-found-screen';
import { useStore } from '../../../store';
import { NEW_LOCK } from '../open-lock';
import { LockEditor } from './lock-editor';
import { useDeckChoices } from './use-deck-choices';

/** `/lock/<id>`, or `/lock/new` with an optional `?deck=` to ask from. */
export function LockScreen(): ReactNode {
  const { id, deck } = useLocalSearchParams<{ id: string; deck?: string }>();
  const store = useStore();
  const choices = useDeckChoices();

  const read = (): Lock | undefined => {
    const { locks, now } = store.state.getState();
    const lock =
      id === NEW_LOCK
        ? newLock({ id: store.newId(), name: '', targets: [], createdAt: now })
        : locks.find((each) => each.id === id);
    const deckIds = choices
      .filter((choice) =>
        id === NEW_LOCK
          ? choice.id === deck && !choice.needsPro
          : lock?.deckIds.includes(choice.id)
      )
      .map((choice) => choice.id);
    return (
      lock && {
        ...lock,
        deckIds: deckIds.length > 0 ? deckIds : [ESSENTIALS_ID],
      }
    );
  };

  // Read once for each id, so that a deleted lock's editor can slide away.
  const [opened, setOpened] = useState(() => ({ id, lock: read() }));
  if (opened.id !== id) setOpened({ id, lock: read() });

  if (!opened.lock) return <NotFoundScreen />;
  return (
    <LockEditor
      key={opened.lock.id}
      lock={opened.lock}
      isNew={id === NEW_LOCK}
    />
  );
}
