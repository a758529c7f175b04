import { MARK } from '@earnstile/ui/mark';
import { radii } from '@earnstile/ui/tokens';

const NOTCH_RADIUS = 9;

/** Path data of Lucide icons (ISC): a widget cannot render their components. */
const ICON_SHAPES = {
  flame:
    '<path d="M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4"/>',
  check: '<circle cx="12" cy="12" r="10"/><path d="m16 9-5.5 5.5L8 12"/>',
  cross: '<circle cx="12" cy="12" r="10"/><path d="m15 9-6 6M9 9l6 6"/>',
};

export interface TicketShape {
  width: number;
  height: number;
  /** The position of a vertical (`x`) or horizontal (`y`) perforation. */
  perforation: { x: number } | { y: number };
  gradient: readonly [from: string, to: string];
  ink: string;
}

function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function drawIcon(
  name: keyof typeof ICON_SHAPES,
  color: string
): string {
  return wrapSvg(
    24,
    24,
    `<g fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[name]}</g>`
  );
}

export function drawLogo(color: string): string {
  return wrapSvg(
    100,
    100,
    `<path d="${MARK.path}" transform="${MARK.transform}" fill="${color}" fill-rule="evenodd"/>`
  );
}

/** A rounded rectangle, clockwise, with a notch at each end of the perforation. */
function buildOutline({ width, height, perforation }: TicketShape): string {
  const radius = radii.xl;
  const drawCorner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const drawNotch = (dx: number, dy: number): string =>
    `a${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${dx * 2 * NOTCH_RADIUS} ${dy * 2 * NOTCH_RADIUS}`;
  const notches =
    'x' in perforation
      ? {
          top: `H${perforation.x - NOTCH_RADIUS}${drawNotch(1, 0)}`,
          bottom: `H${perforation.x + NOTCH_RADIUS}${drawNotch(-1, 0)}`,
        }
      : {
          right: `V${perforation.y - NOTCH_RADIUS}${drawNotch(0, 1)}`,
          left: `V${perforation.y + NOTCH_RADIUS}${drawNotch(0, -1)}`,
        };
  return [
    `M${radius} 0`,
    `${notches.top ?? ''}H${width - radius}${drawCorner(1, 1)}`,
    `${notches.right ?? ''}V${height - radius}${drawCorner(-1, 1)}`,
    `${notches.bottom ?? ''}H${radius}${drawCorner(-1, -1)}`,
    `${notches.left ?? ''}V${radius}${drawCorner(1, -1)}Z`,
  ].join('');
}

export function drawTicket(shape: TicketShape): string {
  const { width, height, perforation, gradient, ink } = shape;
  const inset = 2 * NOTCH_RADIUS;
  const perforationPath =
    'x' in perforation
      ? `M${perforation.x} ${inset}V${height - inset}`
      : `M${inset} ${perforation.y}H${width - inset}`;
  return wrapSvg(
    width,
    height,
    `<linearGradient id="fill" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="${gradient[0]}"/>
      <stop offset="1" stop-color="${gradient[1]}"/>
    </linearGradient>
    <path d="${buildOutline(shape)}" fill="url(#fill)"/>
    <path d="${perforationPath}" stroke="${ink}" stroke-opacity="0.25" stroke-width="2" stroke-dasharray="6 4"/>`
  );
}
