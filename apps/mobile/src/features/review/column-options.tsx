import type { ColumnChoice } from '@earnstile/formats';
import { ChipGroup, Group, Section, SwitchRow, Text } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { excerpt } from '../decks/card-summary';
import type { OptionProps } from './option-buttons';

const SIDES = ['prompt', 'answer'] as const;
const FIRST_TWO: ColumnChoice = { prompt: 0, answer: 1 };

/** Taking the other side's column trades the two, so they never coincide. */
function choosing(
  before: ColumnChoice,
  side: keyof ColumnChoice,
  column: number
): ColumnChoice {
  const after = { ...before, [side]: column };
  return after.prompt === after.answer
    ? { prompt: before.answer, answer: before.prompt }
    : after;
}

/** Which of a table's columns, or of an Anki note's fields, make the card. */
export function ColumnOptions({ source, drafting }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const chosen = drafting.options.columns;
  if (source.columns.length < SIDES.length) return null;

  const choose = (columns: ColumnChoice | null): void =>
    drafting.changeOptions({ columns });
  const columns = source.columns.map(({ name }, value) => ({
    value,
    label:
      excerpt(name ?? '') || t('create.check.column', { number: value + 1 }),
  }));
  return (
    <>
      {!source.defaults.columns && (
        <Group>
          <SwitchRow
            title={t('create.check.chooseFields')}
            checked={chosen !== null}
            onChange={(on) => choose(on ? FIRST_TWO : null)}
          />
        </Group>
      )}
      {chosen &&
        SIDES.map((side) => (
          <Section key={side} title={t(`create.check.${side}From`)}>
            <ChipGroup
              label={t(`create.check.${side}From`)}
              options={columns}
              value={chosen[side]}
              onChange={(column) => choose(choosing(chosen, side, column))}
            />
            <Text variant="detail" color="muted" numberOfLines={1}>
              {t('create.check.sample', {
                text: source.columns[chosen[side]]?.sample,
              })}
            </Text>
          </Section>
        ))}
    </>
  );
}
