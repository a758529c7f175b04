import { z } from 'zod';
import { instantSchema } from './primitives';

export const settingsSchema = z.object({
  /** Null follows the device. */
  uiLanguage: z.string().nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  haptics: z.boolean(),
  sound: z.boolean(),
  notices: z.boolean(),
  skipOptionsEnabled: z.boolean(),
  websiteLocks: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const billingPlanSchema = z.enum(['monthly', 'yearly']);
export type BillingPlan = z.infer<typeof billingPlanSchema>;

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: billingPlanSchema.optional(),
  expiresAt: instantSchema.optional(),
  token: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { pro: false, token: '' };
