import type { TFunction } from 'i18next';
import type { JobFailure } from './deck-job';

const EXPLANATIONS = {
  offline: 'offline',
  unreachable: 'unreachable',
  timeout: 'timeout',
  refused: 'refused',
  'cut-off': 'cutOff',
  empty: 'empty',
  unreadable: 'unreadable',
  'too-large': 'tooLarge',
  'rate-limited': 'tooFast',
  'daily-limit': 'dailyLimit',
  'relay-daily-limit': 'dailyLimit',
  'relay-busy': 'busy',
  'model-busy': 'busy',
  'relay-failed': 'failed',
  'model-failed': 'failed',
  'invalid-request': 'mismatch',
  'forbidden-origin': 'mismatch',
  'not-found': 'mismatch',
} as const satisfies Record<JobFailure['reason'], string>;

export function failureText(t: TFunction, { reason }: JobFailure): string {
  return t(`ai.failure.${EXPLANATIONS[reason]}`);
}
