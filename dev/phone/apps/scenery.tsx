import type { ReactNode } from 'react';

/** Steps round the colour wheel, so that neighbours never look alike. */
export const hueOf = (place: number): number => (320 + place * 137) % 360;

/** Hills under a sun, in place of a photograph. */
export function Scenery({ place }: { place: number }): ReactNode {
  const shade = (turn: number, light: number): string =>
    `hsl(${hueOf(place) + turn} 62% ${light}%)`;
  return (
    <svg
      className="scenery"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <path d="M0 0h100v100H0z" fill={shade(30, 76)} />
      <circle
        cx={56 - ((place * 17) % 36)}
        cy="38"
        r="11"
        fill={shade(70, 92)}
      />
      <path d="M0 58 22 40l20 17 20-12 38 22v33H0z" fill={shade(0, 54)} />
      <path d="M0 72q26-18 52-5t48-9v42H0z" fill={shade(-20, 34)} />
      <path d="M0 76q34 10 58 1t42 5v18H0z" fill={shade(-40, 17)} />
    </svg>
  );
}
