import { router } from 'expo-router';

export function openPack(id: string): void {
  router.navigate({ pathname: '/packs/[id]', params: { id } });
}
