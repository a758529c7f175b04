import {
  Appear,
  Box,
  Card,
  ProgressBar,
  Text,
  Ticket,
  useAnnouncement,
} from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../shell/locale';
import { BlankCard } from './blank-card';
import type { DeckJob } from './deck-job';

const CARDS_SHOWN = 4;

export function JobProgress({ job }: { job: DeckJob }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { parts, partsDone, cards } = job;
  const latest = cards.slice(1 - CARDS_SHOWN).reverse();
  const part = t('ai.part', { part: partsDone + 1, total: parts.length });
  const status = parts.length > 1 ? part : t('ai.wait');
  useAnnouncement(status);
  return (
    <>
      <Ticket
        role="status"
        end={
          <>
            <Text variant="figure" color="navy">
              {formats.number(cards.length)}
            </Text>
            <Text variant="label" color="navy" tw="text-center">
              {t('ai.ofCount', { total: job.order.count })}
            </Text>
          </>
        }
      >
        <Text variant="subheading" color="navy">
          {t('ai.writing')}
        </Text>
        <Text variant="detail" color="navy" tw="pt-1">
          {status}
        </Text>
      </Ticket>
      {parts.length > 1 && (
        <ProgressBar share={partsDone / parts.length} label={part} />
      )}
      <Box tw="gap-3">
        {Array.from({ length: CARDS_SHOWN - latest.length }, (_, index) => (
          <BlankCard key={index} index={index} />
        ))}
        {latest.map(({ prompt, explanation }, age) => (
          <Appear key={cards.length - age}>
            <Card tw="gap-0.5">
              <Text variant="strong" numberOfLines={2}>
                {prompt}
              </Text>
              {!!explanation && (
                <Text variant="detail" color="muted" numberOfLines={1}>
                  {explanation}
                </Text>
              )}
            </Card>
          </Appear>
        ))}
      </Box>
    </>
  );
}
