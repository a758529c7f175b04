import { changeSettings, type Settings } from '@earnstile/core';
import type { Outcome, Store } from '../../store';

export function saveSettings(
  store: Store,
  patch: Partial<Settings>
): Promise<Outcome<'focus'>> {
  return store.change(({ profile }) => changeSettings(profile, patch));
}

/** Notices go on only if the system allows them. False if it refused. */
export async function switchNotices(
  store: Store,
  wanted: boolean
): Promise<boolean> {
  const { notifier } = store.services;
  const notices =
    wanted && !!(await notifier?.requestPermission().catch(() => false));
  await saveSettings(store, { notices });
  return notices === wanted;
}
