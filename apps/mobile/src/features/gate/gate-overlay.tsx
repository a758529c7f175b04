export function GateOverlay(): null {
  return null;
}
