// Made by scripts/build-essentials.ts.
import type { AuthoredCard } from '../../authored/to-cards';

export const WORLDWIDE_COUNT = 73;

export const translations = new Map<string, () => Promise<{ default: AuthoredCard[] }>>([
  ['ar', () => import('./ar.json')],
  ['bn', () => import('./bn.json')],
  ['cs', () => import('./cs.json')],
  ['da', () => import('./da.json')],
  ['de', () => import('./de.json')],
  ['el', () => import('./el.json')],
  ['es', () => import('./es.json')],
  ['fa', () => import('./fa.json')],
  ['fi', () => import('./fi.json')],
  ['fr', () => import('./fr.json')],
  ['he', () => import('./he.json')],
  ['hi', () => import('./hi.json')],
  ['hu', () => import('./hu.json')],
  ['id', () => import('./id.json')],
  ['it', () => import('./it.json')],
  ['ja', () => import('./ja.json')],
  ['ko', () => import('./ko.json')],
  ['ms', () => import('./ms.json')],
  ['nb', () => import('./nb.json')],
  ['nl', () => import('./nl.json')],
  ['pl', () => import('./pl.json')],
  ['pt-BR', () => import('./pt-BR.json')],
  ['ro', () => import('./ro.json')],
  ['ru', () => import('./ru.json')],
  ['sk', () => import('./sk.json')],
  ['sv', () => import('./sv.json')],
  ['th', () => import('./th.json')],
  ['tr', () => import('./tr.json')],
  ['uk', () => import('./uk.json')],
  ['vi', () => import('./vi.json')],
  ['zh-Hans', () => import('./zh-Hans.json')],
  ['zh-Hant', () => import('./zh-Hant.json')],
]);
