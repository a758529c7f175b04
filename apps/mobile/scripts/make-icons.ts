/** Draws the icon, adaptive icon, splash and favicon from Earnstile's mark. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MARK } from '@earnstile/ui/mark';
import { brand } from '@earnstile/ui/tokens';
import { Resvg } from '@resvg/resvg-js';

/** `share` is the mark's part of the width; `corner` rounds a navy ground. */
const ICONS: Record<string, { size: number; share: number; corner?: number }> =
  {
    icon: { size: 1024, share: 0.74, corner: 0 },
    'adaptive-icon': { size: 1024, share: 0.54 },
    splash: { size: 512, share: 1 },
    favicon: { size: 96, share: 0.86, corner: 22 },
  };

const gradient = (id: string, from: string, to: string): string =>
  `<linearGradient id="${id}" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;

for (const [name, { size, share, corner }] of Object.entries(ICONS)) {
  const inset = 50 * (1 - share);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${gradient('night', brand.royal, brand.navy)}
    ${gradient('ticket', brand['accent-light'], brand.accent)}
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="url(#night)"/>`}
    <path d="${MARK.path}" fill="url(#ticket)" fill-rule="evenodd"
      transform="translate(${inset} ${inset}) scale(${share}) ${MARK.transform}"/>
  </svg>`;
  writeFileSync(
    path.join(__dirname, '../assets', `${name}.png`),
    new Resvg(svg).render().asPng()
  );
}
