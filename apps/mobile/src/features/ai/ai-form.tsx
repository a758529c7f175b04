import { Box, Button, Group, Icon, Row, Text } from '@earnstile/ui';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Relay } from '../../services';
import { useLanguage } from '../../shell/locale';
import { TabBody } from '../create/tab-body';
import type { TabProps } from '../create/tab-props';
import { isJobOf } from './deck-job';
import { DeckOptions, type Options } from './deck-options';
import { FailureFooter } from './failure-footer';
import { JobProgress } from './job-progress';
import { CARD_COUNTS, type Material } from './plan-parts';
import { ProNotice } from './pro-notice';
import { useDeckMaker } from './use-deck-maker';

export interface AiTabProps extends TabProps {
  relay: Relay;
}

interface AiFormProps extends AiTabProps {
  /** Null until there is something that can be sent. */
  material: Material | null;
  filled: boolean;
  /** Where the learner gives the material. */
  children: ReactNode;
}

/** What both AI tabs share, from the options to the hand-over to Review. */
export function AiForm({
  relay,
  deckId,
  askChatbot,
  material,
  filled,
  children,
}: AiFormProps): ReactNode {
  const { t } = useTranslation();
  const [options, setOptions] = useState<Options>({
    language: useLanguage(),
    count: CARD_COUNTS[0],
  });
  const { job, lastJobWithCards, running, failure, ...maker } = useDeckMaker(
    relay,
    deckId
  );
  const order = material && { ...options, material };

  function submitOrder(): void {
    Keyboard.dismiss();
    if (order) void maker.makeDeck(order);
  }

  function openChatbot(): void {
    const text = material && 'text' in material ? material.text : null;
    askChatbot({ ...options, material: text ?? t('ai.photos.attached') });
  }

  if (job && running) {
    const cancel = (
      <Button
        variant="outline"
        label={t('common.cancel')}
        onPress={maker.cancelJob}
      />
    );
    return (
      <TabBody key="progress" filled footer={cancel}>
        <JobProgress job={job} />
      </TabBody>
    );
  }

  const footer =
    failure && job && order && isJobOf(job, order) ? (
      <FailureFooter
        failure={failure}
        onRetry={submitOrder}
        onChatbot={openChatbot}
      />
    ) : (
      <>
        {material && (
          <Text variant="detail" color="muted" tw="text-center">
            {t(`ai.${material.kind}.sends`)}
          </Text>
        )}
        <Button
          icon={Sparkles}
          label={t('ai.make')}
          disabled={!order}
          onPress={submitOrder}
        />
      </>
    );

  return (
    <TabBody filled={filled || !!lastJobWithCards} footer={footer}>
      <ProNotice />
      {lastJobWithCards && (
        <Group>
          <Row
            icon={Layers}
            tone="right"
            title={t('ai.ready', { count: lastJobWithCards.cards.length })}
            detail={t('create.review')}
            onPress={() => maker.reviewJob(lastJobWithCards)}
          />
        </Group>
      )}
      {children}
      <DeckOptions options={options} onChange={setOptions} />
      <Box tw="flex-row gap-2 px-1">
        <Icon glyph={ShieldCheck} size={18} color="muted" />
        <Text variant="detail" color="muted" tw="flex-1">
          {t('ai.privacy')}
        </Text>
      </Box>
    </TabBody>
  );
}
