import { allows, type Deck } from '@earnstile/core';
import { useApp } from '../../store';

/** Whether studying this deck would open the paywall. */
export function useNeedsPro({ source }: Deck): boolean {
  return useApp(
    ({ profile }) => source === 'pro_pack' && !allows(profile, 'themedDecks')
  );
}
