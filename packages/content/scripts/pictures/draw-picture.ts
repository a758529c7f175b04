import { icons as flags } from '@iconify-json/flag';
import { icons as emoji } from '@iconify-json/fluent-emoji-flat';

const FLAG_NAME = /^flag-([a-z]{2})$/;
const FLAG_SHAPE = 'width="640" height="480" rx="36"';
/** Without a light edge, a flag's navy and black melt into the card. */
const FLAG_EDGE = 'fill="none" stroke="#f2f3f4" stroke-width="8"';

const svg = (viewBox: string, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;

function bodyOf(set: typeof emoji, name: string): string {
  const icon = set.icons[name];
  if (!icon) throw new Error(`${set.prefix} has no picture named ${name}`);
  return icon.body;
}

/** A square SVG that takes the size it is given. */
export function drawPicture(name: string): string {
  const country = FLAG_NAME.exec(name)?.[1];
  if (!country) return svg('0 0 32 32', bodyOf(emoji, name));
  return svg(
    '-4 -84 648 648',
    `<defs><clipPath id="${name}"><rect ${FLAG_SHAPE}/></clipPath></defs>` +
      `<g clip-path="url(#${name})">${bodyOf(flags, `${country}-4x3`)}</g>` +
      `<rect ${FLAG_SHAPE} ${FLAG_EDGE}/>`
  );
}
