/** Keeps the world outside the app in step with it, whichever screen shows. */
export function Effects(): null {
  return null;
}
