import { newProfile } from '@earnstile/core';
import { newId } from '@earnstile/mobile/src/shell/earnstile';
import { Store } from '@earnstile/mobile/src/store';
import { billing, blocker, clock, dice, services } from '../services';
import { forgetAllKept } from '../stand-ins/keep';
import { seedSnapshot, type Seed } from './seed';

async function erase(): Promise<void> {
  const { keyValue, pictures } = services;
  forgetAllKept();
  await keyValue.remove([...(await keyValue.keys())]);
  await pictures.remove(await pictures.names());
}

/** Erases the pretend phone and sets it up anew. The app must not be running. */
export async function install(seed: Seed): Promise<void> {
  await erase();
  if (seed.at) clock.turn(new Date(seed.at).getTime() - clock.read().at);
  if (seed.randomSeed) dice.seed(seed.randomSeed);
  if (seed.pro) billing.grant(seed.pro === true ? 'yearly' : seed.pro);
  blocker.state.setState({
    status: seed.fresh ? 'not-asked' : 'active',
    ...seed.blocker,
  });
  if (seed.fresh) return;

  const { profile, collections } = seedSnapshot(seed, newProfile(clock.read()));
  const entitlement = await billing.entitlement();
  const settings = {
    ...profile.settings,
    notices: true,
    uiLanguage: seed.language ?? null,
    ...seed.settings,
  };
  const store = await Store.open(services, newId);
  const outcome = await store.replaceAll(() => ({
    profile: { ...profile, entitlement, settings, ...seed.profile },
    collections: { ...collections, ...seed.collections },
  }));
  if (outcome !== 'saved') throw new Error('The seed could not be stored.');
}
