import type { InstalledApp } from '@earnstile/mobile/src/services';
import { MARK } from '@earnstile/ui/mark';
import { brand } from '@earnstile/ui/tokens';
import { APP_IDS, type AppName } from './app-ids';

const ESSENTIAL: AppName[] = ['Phone', 'Settings', 'Earnstile'];

/** A ground, and a drawing on a 100-point square. */
const ICONS: Record<AppName, [ground: string, drawing: string]> = {
  Clips: [
    '#C2258A',
    '<rect x="29" y="22" width="42" height="56" rx="10"/><path d="M45 41v18l14-9z" fill="#fff"/>',
  ],
  Murmur: [
    '#1683D8',
    '<path d="M26 46v8M38 36v28M50 26v48M62 39v22M74 46v8"/>',
  ],
  Glimpse: [
    '#7C3AED',
    '<rect x="24" y="26" width="52" height="48" rx="10"/><path d="m26 66 16-16 22 23"/><circle cx="61" cy="42" r="3" fill="#fff"/>',
  ],
  Tumble: [
    '#E08A00',
    '<path d="M35 28h30l12 17-27 31-27-31zM24 45h52M43 45l7 29 7-29"/>',
  ],
  Natter: [
    '#0E9F8E',
    '<path d="M36 27h28a12 12 0 0 1 12 12v14a12 12 0 0 1-12 12H46L33 76V64a12 12 0 0 1-9-11V39a12 12 0 0 1 12-12zM39 46h22"/>',
  ],
  Headlines: [
    '#D92D3A',
    '<path d="M27 72h46M27 59h46M58 45h15M58 31h15"/><rect x="27" y="29" width="18" height="17" rx="2" fill="#fff"/>',
  ],
  Phone: [
    '#22A94F',
    '<path d="M29 28h11l5 13-7 6a38 38 0 0 0 15 15l6-7 13 5v11c-24 5-48-19-43-43z" fill="#fff"/>',
  ],
  Browser: [
    '#2563EB',
    '<circle cx="50" cy="50" r="27"/><ellipse cx="50" cy="50" rx="11" ry="27"/><path d="M24 50h52"/>',
  ],
  Settings: [
    '#636978',
    '<path d="M25 37h8M52 37h23M25 63h23M67 63h8"/><circle cx="42" cy="37" r="8"/><circle cx="58" cy="63" r="8"/>',
  ],
  Earnstile: [
    brand.navy,
    `<path transform="translate(14 14) scale(.72) ${MARK.transform}" d="${MARK.path}" fill="${brand.accent}" fill-rule="evenodd" stroke="none"/>`,
  ],
};

export function iconOf(name: AppName): string {
  const [ground, drawing] = ICONS[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path d="M0 0h100v100H0z" fill="${ground}"/><g fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">${drawing}</g></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export const INSTALLED_APPS: (InstalledApp & { name: AppName })[] = (
  Object.keys(APP_IDS) as AppName[]
).map((name) => ({
  id: APP_IDS[name],
  name,
  iconUri: iconOf(name),
  essential: ESSENTIAL.includes(name),
}));
