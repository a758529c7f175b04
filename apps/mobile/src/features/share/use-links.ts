import type * as links from '@earnstile/formats/links';
import { useLoaded } from '../../shell/use-loaded';

type LinksModule = typeof links;

/** Keeps the compression library out of the start-up bundle. */
export function loadLinks(): Promise<LinksModule> {
  return import('@earnstile/formats/links');
}

/** The link codec, or undefined while it loads. */
export function useLinks(): LinksModule | undefined {
  return useLoaded(loadLinks);
}
