import type { Target } from '../model/lock';
import type { Settings } from '../model/settings';
import { sitesOver } from './sites';

/** The apps and sites that a lock holds, or that a ticket opens. */
export interface Reach {
  apps: string[];
  /** Lower-case ASCII hosts. Each covers its subdomains. */
  sites: string[];
}

export function valuesOf(
  targets: readonly Target[],
  type: Target['type']
): string[] {
  const ofType = targets.filter((target) => target.type === type);
  return [...new Set(ofType.map(({ value }) => value))];
}

export function targetsOf({ apps, sites }: Reach): Target[] {
  return [
    ...apps.map((value): Target => ({ type: 'app', value })),
    ...sites.map((value): Target => ({ type: 'site', value })),
  ];
}

export function reachOf(
  targets: readonly Target[],
  { websiteLocks }: Pick<Settings, 'websiteLocks'>
): Reach {
  return {
    apps: valuesOf(targets, 'app'),
    sites: websiteLocks ? valuesOf(targets, 'site') : [],
  };
}

/** Reads what was opened once, to test it against any number of reaches. */
export function within({ type, value }: Target): (reach: Reach) => boolean {
  if (type === 'app') return ({ apps }) => apps.includes(value);
  const over = sitesOver(value);
  return ({ sites }) => over.some((site) => sites.includes(site));
}
