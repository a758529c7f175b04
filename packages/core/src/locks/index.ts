export {
  opensLeft,
  PASS_HOLD_MS,
  PASS_MINUTES,
  PASSES_A_WEEK,
  passesLeft,
} from './allowance';
export * from './block-plan';
export { decideGate, type GateDecision } from './decide-gate';
export * from './edit-locks';
export * from './exit-key';
export * from './focus';
export * from './kept-lock';
export type * from './lock-state';
export * from './lock-status';
export * from './pass-gate';
export { targetsOf, valuesOf } from './reach';
export * from './schedule';
export { createSiteMatcher, readSite, readSites, siteLabel } from './sites';
