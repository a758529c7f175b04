import { router } from 'expo-router';

/** In the editor's route, in place of the id of a lock that does not exist yet. */
export const NEW_LOCK = 'new';

export function openLock(id: string = NEW_LOCK): void {
  router.navigate({ pathname: '/lock/[id]', params: { id } });
}
