import type { ProFeature } from '@earnstile/core';
import type { Glyph } from '@earnstile/ui';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Swords from 'lucide-react-native/icons/swords';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

/** In the order in which the paywall lists them. */
export const FEATURE_ICONS: Record<ProFeature, Glyph> = {
  locks: Lock,
  decks: Layers,
  cards: CopyPlus,
  aiDecks: WandSparkles,
  ankiPackages: PackageOpen,
  explanations: Lightbulb,
  focusMinutes: Timer,
  strictFocus: KeyRound,
  duels: Swords,
  themedDecks: LibraryBig,
  statsDays: CalendarRange,
  insights: Target,
};

export const PRO_FEATURES = Object.keys(FEATURE_ICONS) as ProFeature[];
