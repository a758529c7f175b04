import { Button, CheckRow, Group, Row, Sheet } from '@earnstile/ui';
import { router } from 'expo-router';
import LockGlyph from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import { useApp, useStore } from '../../store';
import { storeLockDeck } from '../decks/actions';
import { useDeckTitle } from '../library/use-library';
import { LockIcon } from '../locks/lock-icon';
import { NEW_LOCK } from '../locks/open-lock';

/** A row that lists the locks using `deckId` and opens a sheet to edit them. */
export function LockChooser({ deckId }: { deckId: string }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const getDeckTitle = useDeckTitle();
  const locks = useApp((state) => state.locks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLocks = locks.filter(({ deckIds }) => deckIds.includes(deckId));

  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);
  const openNewLock = (): void => {
    closeSheet();
    router.navigate({
      pathname: '/lock/[id]',
      params: { id: NEW_LOCK, deck: deckId },
    });
  };

  return (
    <>
      <Group>
        <Row
          icon={LockGlyph}
          tone={selectedLocks.length > 0 ? 'indigo' : 'quiet'}
          title={t('packs.useInLock')}
          detail={
            joinWithDots(...selectedLocks.map(({ name }) => name)) ||
            t('packs.lockHint')
          }
          onPress={locks.length > 0 ? openSheet : openNewLock}
        />
      </Group>
      <Sheet
        open={isSheetOpen}
        title={t('packs.useInLock')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Group>
          {locks.map((lock) => (
            <CheckRow
              key={lock.id}
              leading={<LockIcon lock={lock} />}
              title={lock.name}
              detail={joinWithDots(...lock.deckIds.map(getDeckTitle))}
              checked={selectedLocks.includes(lock)}
              onPress={() =>
                void storeLockDeck(store, {
                  lockId: lock.id,
                  deckId,
                  included: !selectedLocks.includes(lock),
                })
              }
            />
          ))}
        </Group>
        <Button
          variant="outline"
          icon={Plus}
          label={t('locks.new')}
          onPress={openNewLock}
        />
      </Sheet>
    </>
  );
}
