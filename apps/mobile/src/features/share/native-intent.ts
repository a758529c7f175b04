const SHARED_LINK_PREFIX = /^earnstile:\/+(deck|duel)\/?(?:#|%23)/;

/**
 * Rewrites `earnstile://deck#1.x` to `/deck#1.x`, on cold and warm starts.
 * expo-router drops the fragment of a custom-scheme URL but keeps that of a path.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(SHARED_LINK_PREFIX, '/$1#');
}
