import { IconButton } from '@earnstile/ui';
import Volume from 'lucide-react-native/icons/volume-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import { playClip } from '../packs/play-clip';
import type { PlayedCard } from './modes/mode';

/** Plays the card's clip on a tap, and on appearing if sound is on. */
export function ClipButton({ card }: { card: PlayedCard }): ReactNode {
  const { t } = useTranslation();
  const { id: cardId = '' } = card;
  const isSoundOn = useApp((state) => state.profile.settings.sound);
  useEffect(() => {
    if (isSoundOn) void playClip(cardId);
  }, [isSoundOn, cardId]);
  return (
    <IconButton
      filled
      icon={Volume}
      label={t('round.listen')}
      onPress={() => void playClip(cardId, { playsInSilentMode: true })}
    />
  );
}
