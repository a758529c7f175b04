import { newProfile, startFocus } from '@earnstile/core';
import { travelTo } from '../../../../../test/time-zone';
import {
  createFixtureServices,
  PICTURE_NAME,
} from '../../../test/format-fixtures';
import { openStore } from '../../../test/test-services';
import { eraseEverything } from './erase-everything';

beforeEach(() => travelTo('UTC'));

async function createDevice() {
  const services = createFixtureServices();
  services.sharing.removeCopies = jest.fn();
  return { services, store: await openStore(services) };
}

test('removes the data from every key, picture and cached copy', async () => {
  const { store, services } = await createDevice();
  const storedText = () => [...services.keyValue.data.values()].join();
  const personal = /french|la gare|social|example\.com/i;
  expect(storedText()).toMatch(personal);

  expect(await eraseEverything(store)).toBe('saved');
  expect(storedText()).not.toMatch(personal);
  expect(await services.pictures.names()).toEqual([]);
  expect(services.sharing.removeCopies).toHaveBeenCalled();
  expect(await (await openStore(services)).snapshot()).toEqual({
    profile: newProfile(services.clock.read()),
    collections: {},
  });
});

test('during focus nothing is deleted', async () => {
  const { store, services } = await createDevice();
  await store.change(({ profile }) =>
    startFocus(profile, { id: 'now', lengthMin: 25 })
  );
  const before = await store.snapshot();
  expect(await eraseEverything(store)).toBe('focus');
  expect(await store.snapshot()).toEqual(before);
  expect(await services.pictures.names()).toEqual([PICTURE_NAME]);
});

test('pictures that cannot be removed are reported, and other data is deleted', async () => {
  const { store, services } = await createDevice();
  services.pictures.remove = () => Promise.reject(new Error('In use.'));
  expect(await eraseEverything(store)).toBe('files-left');
  expect(store.state.getState().decks).toEqual([]);
  expect(services.sharing.removeCopies).toHaveBeenCalled();
});
