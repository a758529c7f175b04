import { presetOf, type Lock } from '@earnstile/core';
import { IconTile } from '@earnstile/ui';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import LockGlyph from 'lucide-react-native/icons/lock';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { TargetIcon } from '../apps/target-icon';

const PRESET_ICONS = {
  sleep: MoonStar,
  work: Briefcase,
  evening: BookOpen,
  weekend: Sun,
};

/** The sign of a lock's preset, or else the icon of its first target. */
export function LockIcon({ lock }: { lock: Lock }): ReactNode {
  const preset = presetOf(lock.schedule);
  const [target] = lock.targets;
  if (target && !preset) return <TargetIcon target={target} />;
  return (
    <IconTile icon={preset ? PRESET_ICONS[preset] : LockGlyph} tone="indigo" />
  );
}
