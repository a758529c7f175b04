import { newProfile, type Entitlement, type Snapshot } from '@earnstile/core';
import { newId } from '@earnstile/mobile/src/shell/earnstile';
import { Store } from '@earnstile/mobile/src/store';
import { billing, blocker, clock, dice, services } from '../services';
import { forgetAllKept } from '../stand-ins/keep';
import { seedSnapshot, type Seed } from './seed';

async function eraseStorage(): Promise<void> {
  const { keyValue, pictures } = services;
  forgetAllKept();
  await keyValue.remove([...(await keyValue.keys())]);
  await pictures.remove(await pictures.names());
}

async function createSnapshot(seed: Seed): Promise<Snapshot> {
  const { generatedProfile, language } = seed;
  if (!generatedProfile) return seedSnapshot(seed, newProfile(clock.read()));
  const { generateProfile } = await import('./generate-profile');
  const options = generatedProfile === true ? {} : generatedProfile;
  return generateProfile({ ...options, now: clock.read().at, language });
}

/** Billing is the source of truth for Pro, so it must hold `entitlement` too. */
function seedSubscription({ pro }: Seed, entitlement: Entitlement): void {
  if (!(pro ?? entitlement.pro)) return;
  billing.state.setState({
    subscription: {
      plan: typeof pro === 'string' ? pro : (entitlement.plan ?? 'yearly'),
      startedAt: clock.read().at,
      endsAt: entitlement.expiresAt ?? null,
    },
  });
}

/** Erases the pretend phone and sets it up anew. The app must not be running. */
export async function install(seed: Seed): Promise<void> {
  await eraseStorage();
  if (seed.at) clock.turn(new Date(seed.at).getTime() - clock.read().at);
  if (seed.randomSeed) dice.seed(seed.randomSeed);
  blocker.state.setState({
    status: seed.fresh ? 'not-asked' : 'active',
    ...seed.blocker,
  });
  const { profile, collections } = await createSnapshot(seed);
  seedSubscription(seed, seed.profile?.entitlement ?? profile.entitlement);
  if (seed.fresh) return;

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
  if (outcome !== 'saved')
    throw new Error(`Storing the seed returned "${outcome}"; expected "saved"`);
}
