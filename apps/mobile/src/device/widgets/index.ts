import type { Widgets } from '../../services';

/** A browser has no widgets. Each phone platform has its own version of this file. */
export function registerWidgets(): Widgets | undefined {
  return undefined;
}
