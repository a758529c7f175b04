import { presetOf, type Lock } from '@earnstile/core';
import { IconTile } from '@earnstile/ui';
import LockGlyph from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { TargetIcon } from '../apps/target-icon';
import { SCHEDULE_ICONS } from './schedule-icons';

/** The icon of a lock's preset, or else of its first target. */
export function LockIcon({ lock }: { lock: Lock }): ReactNode {
  const preset = presetOf(lock.schedule);
  const [target] = lock.targets;
  if (target && !preset) return <TargetIcon target={target} />;
  return (
    <IconTile
      icon={preset ? SCHEDULE_ICONS[preset] : LockGlyph}
      tone="indigo"
    />
  );
}
