import { CheckRow, Group, Section } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../shell/locale';
import type { OptionProps } from './option-buttons';

const PATH_SEPARATOR = '::';

export function SubdeckOptions({ source, drafting }: OptionProps): ReactNode {
  const { t } = useTranslation();
  if (source.subdecks.length === 0) return null;

  const taken =
    drafting.options.subdecks ?? source.subdecks.map(({ name }) => name);
  const take = (subdecks: readonly string[] | null): void =>
    drafting.changeOptions({ subdecks });
  return (
    <Section
      title={t('create.check.subdecks')}
      action={
        taken.length > 0
          ? { label: t('create.check.clear'), onPress: () => take([]) }
          : { label: t('decks.standing.all'), onPress: () => take(null) }
      }
    >
      <Group>
        {source.subdecks.map(({ name, cardCount }) => {
          const path = name.split(PATH_SEPARATOR);
          const checked = taken.includes(name);
          return (
            <CheckRow
              key={name}
              title={path.at(-1) ?? name}
              detail={joinWithDots(
                ...path.slice(1, -1),
                t('common.cards', { count: cardCount })
              )}
              checked={checked}
              onPress={() =>
                take(
                  checked
                    ? taken.filter((each) => each !== name)
                    : [...taken, name]
                )
              }
            />
          );
        })}
      </Group>
    </Section>
  );
}
