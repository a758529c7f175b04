import { testBillingContract } from '@earnstile/mobile/test/contracts/billing-contract';
import { testBlockerContract } from '@earnstile/mobile/test/contracts/blocker-contract';
import { testClockContract } from '@earnstile/mobile/test/contracts/clock-contract';
import { testNotifierContract } from '@earnstile/mobile/test/contracts/notifier-contract';
import {
  createBillingHarness,
  createBlockerHarness,
  createClockHarness,
  createNotifierHarness,
} from '../test/harnesses';

jest.useFakeTimers();

describe('stand-in Blocker', () => testBlockerContract(createBlockerHarness));
describe('stand-in Billing', () => testBillingContract(createBillingHarness));
describe('stand-in Notifier', () =>
  testNotifierContract(createNotifierHarness));
describe('stand-in Clock', () => testClockContract(createClockHarness));
