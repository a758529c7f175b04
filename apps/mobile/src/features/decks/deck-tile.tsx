import type { Deck, DeckSource } from '@earnstile/core';
import { IconTile, type Glyph, type TileSize, type Tone } from '@earnstile/ui';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Orbit from 'lucide-react-native/icons/orbit';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';

const LOOKS: Record<DeckSource, { icon: Glyph; tone: Tone }> = {
  own: { icon: Layers, tone: 'solid' },
  import: { icon: Layers, tone: 'solid' },
  ai: { icon: Layers, tone: 'solid' },
  essentials: { icon: Lightbulb, tone: 'indigo' },
  pack: { icon: Languages, tone: 'indigo' },
  pro_pack: { icon: Layers, tone: 'indigo' },
};

const THEME_ICONS: Record<string, Glyph> = {
  'theme-space': Orbit,
  'theme-nature': Leaf,
  'theme-history': Landmark,
  'theme-arts': Palette,
};

interface DeckTileProps {
  deck: Pick<Deck, 'id' | 'source'>;
  size?: TileSize;
}

export function DeckTile({ deck, size }: DeckTileProps): ReactNode {
  const { icon, tone } = LOOKS[deck.source];
  return (
    <IconTile icon={THEME_ICONS[deck.id] ?? icon} tone={tone} size={size} />
  );
}
