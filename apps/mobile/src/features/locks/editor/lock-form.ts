import {
  lockSchema,
  readSites,
  scheduleSchema,
  targetsOf,
  timeRangeSchema,
  valuesOf,
  type Lock,
} from '@earnstile/core';
import {
  useController,
  type FieldPath,
  type UseControllerReturn,
} from 'react-hook-form';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export const LONGEST_NAME = 40;

export interface LockForm extends Omit<Lock, 'targets'> {
  apps: string[];
  sites: string[];
  /** Typed and not yet added. Saving adds it. */
  siteText: string;
}

export function formOf({ targets, ...lock }: Lock): LockForm {
  return {
    ...lock,
    apps: valuesOf(targets, 'app'),
    sites: valuesOf(targets, 'site'),
    siteText: '',
  };
}

/** The sites with what is typed among them, or null if that is no site. */
export function withTypedSites({
  sites,
  siteText,
}: Pick<LockForm, 'sites' | 'siteText'>): string[] | null {
  const typed = readSites(siteText);
  return typed && [...new Set([...sites, ...typed])];
}

export function lockOf({ apps, sites, siteText, ...lock }: LockForm): Lock {
  const allSites = withTypedSites({ sites, siteText }) ?? sites;
  return { ...lock, targets: targetsOf({ apps, sites: allSites }) };
}

/** The stored lock's own schema, with what the editor asks beyond it. */
export function lockFormSchema(t: TFunction): z.ZodType<LockForm, LockForm> {
  const range = timeRangeSchema.extend({
    days: timeRangeSchema.shape.days.min(1, t('locks.errors.noDays')),
  });
  return lockSchema
    .omit({ targets: true })
    .extend({
      name: z.string().trim().max(LONGEST_NAME, t('locks.errors.longName')),
      apps: z.array(z.string()),
      sites: z.array(z.string()),
      siteText: z.string().refine(readSites, t('locks.errors.badSite')),
      schedule: scheduleSchema.extend({ ranges: z.array(range) }),
      deckIds: lockSchema.shape.deckIds.min(1, t('locks.errors.noDecks')),
    })
    .refine(
      ({ apps, sites, siteText }) =>
        apps.length + sites.length > 0 || siteText.trim() !== '',
      { path: ['apps'], error: t('locks.errors.noTargets') }
    );
}

export function useLockField<Name extends FieldPath<LockForm>>(
  name: Name
): UseControllerReturn<LockForm, Name>['field'] & { error?: string } {
  const { field, fieldState } = useController<LockForm, Name>({ name });
  return { ...field, error: fieldState.error?.message };
}
