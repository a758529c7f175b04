import { IconButton } from '@earnstile/ui';
import Volume from 'lucide-react-native/icons/volume-2';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';
import type { PlayedCard } from './modes/mode';
import { useClip } from './use-clip';

/** Plays the card's clip on a tap, and on appearing if sound is on. */
export function ClipButton({ card }: { card: PlayedCard }): ReactNode {
  const { t } = useTranslation();
  const play = useClip(card);
  const sound = useApp((state) => state.profile.settings.sound);
  useEffect(() => {
    if (sound) play();
  }, [sound, play]);
  return (
    <IconButton filled icon={Volume} label={t('round.listen')} onPress={play} />
  );
}
