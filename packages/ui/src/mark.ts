/** Earnstile's mark on a 100-point square: a notched ticket, punched once. */
export const MARK = {
  /** Filled even-odd, so that the hole and the perforation are cut out. */
  path: [
    'M17 22H59A7 7 0 0 0 73 22H83A11 11 0 0 1 94 33V67A11 11 0 0 1 83 78H73',
    'A7 7 0 0 0 59 78H17A11 11 0 0 1 6 67V33A11 11 0 0 1 17 22Z',
    'M23 50A11 11 0 1 0 45 50A11 11 0 1 0 23 50Z',
    ...[36, 48, 60].map((y) => `M64 ${y}a2 2 0 0 1 4 0v4a2 2 0 0 1-4 0Z`),
  ].join(''),
  transform: 'rotate(-14 50 50)',
} as const;
