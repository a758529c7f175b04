declare function setProcessZone(zone?: string): void;

afterEach(() => setProcessZone());

/** Moves the device to another time zone for the rest of the test. */
export function travelTo(zone: string) {
  setProcessZone(zone);
}
