import {
  ALWAYS,
  presetOf,
  PRESETS,
  presetSchedule,
  type Schedule,
  type TimeRange,
} from '@earnstile/core';
import {
  Button,
  Card,
  FieldError,
  LiveText,
  OptionGrid,
  Section,
} from '@earnstile/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SCHEDULE_ICONS } from '../schedule-icons';
import { useScheduleText } from '../schedule-text';
import { useLockField, type LockForm } from './lock-form';
import { RangeCard } from './range-card';
import { WeekPicture } from './week-picture';

const KINDS = ['always', ...PRESETS, 'custom'] as const;
type Kind = (typeof KINDS)[number];

const FIRST_RANGES = presetSchedule('work').ranges;
const FURTHER_RANGES = presetSchedule('evening').ranges;

function getScheduleKind(schedule: Schedule): Kind {
  return schedule.ranges.length === 0
    ? 'always'
    : (presetOf(schedule) ?? 'custom');
}

export function ScheduleSection(): ReactNode {
  const { t } = useTranslation();
  const scheduleText = useScheduleText('full');
  const { value: schedule, error, onChange } = useLockField('schedule');
  const { errors } = useFormState<LockForm>({ name: 'schedule' });
  const { ranges } = schedule;
  const kind = getScheduleKind(schedule);
  // Restored when Custom is selected again after a preset.
  const [customRanges, setCustomRanges] = useState<TimeRange[]>();
  const setRanges = (changed: TimeRange[]): void =>
    onChange({ ranges: changed });

  const selectKind = (chosen: Kind): void => {
    if (chosen === kind) return;
    if (kind === 'custom') setCustomRanges(ranges);
    if (chosen === 'custom')
      setRanges(customRanges ?? (kind === 'always' ? FIRST_RANGES : ranges));
    else onChange(chosen === 'always' ? ALWAYS : presetSchedule(chosen));
  };

  return (
    <Section title={t('locks.schedule.title')}>
      <FieldError message={error} />
      <Card tw="gap-4">
        <OptionGrid
          label={t('locks.schedule.title')}
          options={KINDS.map((value) => ({
            value,
            icon: SCHEDULE_ICONS[value],
            label: t(`locks.schedule.${value}`),
          }))}
          value={kind}
          onChange={selectKind}
        />
        <WeekPicture schedule={schedule} />
        {kind !== 'custom' && (
          <LiveText variant="detail" color="muted">
            {scheduleText(schedule)}
          </LiveText>
        )}
      </Card>
      {kind === 'custom' && (
        <>
          {ranges.map((range, index) => (
            <RangeCard
              key={index}
              name={t('locks.schedule.range', { number: index + 1 })}
              range={range}
              error={errors.schedule?.ranges?.[index]?.days?.message}
              onChange={(changed) =>
                setRanges(
                  ranges.map((each, eachIndex) =>
                    eachIndex === index ? changed : each
                  )
                )
              }
              onRemove={
                ranges.length > 1
                  ? () =>
                      setRanges(
                        ranges.filter((_, eachIndex) => eachIndex !== index)
                      )
                  : undefined
              }
            />
          ))}
          <Button
            size="sm"
            variant="outline"
            icon={Plus}
            label={t('locks.schedule.addRange')}
            onPress={() => setRanges([...ranges, ...FURTHER_RANGES])}
          />
        </>
      )}
    </Section>
  );
}
