import { ESSENTIALS_ID, type Lock } from '@earnstile/core';
import { Group, Row, Sheet, SwitchRow, type RowProps } from '@earnstile/ui';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { useApp, useStore } from '../../store';
import { storeLockDeck } from './actions';

interface LockSwitchProps extends Pick<RowProps, 'icon' | 'title' | 'detail'> {
  lock: Lock;
  deckId: string;
}

function LockSwitch({ lock, deckId, ...rowProps }: LockSwitchProps): ReactNode {
  const store = useStore();
  const checked = lock.deckIds.includes(deckId);
  const isOnlyDeck = checked && lock.deckIds.length === 1;
  return (
    <SwitchRow
      {...rowProps}
      checked={checked}
      // A lock without decks falls back to Essentials.
      disabled={isOnlyDeck && deckId === ESSENTIALS_ID}
      onChange={(included) =>
        void storeLockDeck(store, { lockId: lock.id, deckId, included })
      }
    />
  );
}

/** Selects the locks that use a deck: inline for one lock, else in a sheet. */
export function DeckLocksRow({ deckId }: { deckId: string }): ReactNode {
  const { t } = useTranslation();
  const locks = useApp((state) => state.locks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lockNames = locks
    .filter(({ deckIds }) => deckIds.includes(deckId))
    .map(({ name }) => name);
  const rowProps = {
    icon: LockIcon,
    title: t('decks.atGate'),
    detail: joinWithDots(...lockNames) || t('decks.notAtGate'),
  };

  const [firstLock] = locks;
  if (firstLock && locks.length === 1) {
    return <LockSwitch {...rowProps} lock={firstLock} deckId={deckId} />;
  }
  return (
    <>
      <Row {...rowProps} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        open={isSheetOpen}
        title={rowProps.title}
        onClose={() => setIsSheetOpen(false)}
      >
        <Group>
          {locks.map((lock) => (
            <LockSwitch
              key={lock.id}
              title={lock.name}
              lock={lock}
              deckId={deckId}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
