import { Button, EmptyState } from '@earnstile/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store';
import { TabBody } from '../create/tab-body';
import type { TabProps } from '../create/tab-props';
import type { AiTabProps } from './ai-form';

/** Hands a tab the relay. A build that has none says so in the tab's place. */
export function withRelay(
  Tab: ComponentType<AiTabProps>
): ComponentType<TabProps> {
  return function RelayTab(props: TabProps): ReactNode {
    const { t } = useTranslation();
    const { relay } = useServices();
    if (relay) return <Tab {...props} relay={relay} />;
    return (
      <TabBody
        footer={
          <Button
            icon={MessageSquareText}
            label={t('ai.useChatbot')}
            onPress={() => props.askChatbot(props.chatbotRequest)}
          />
        }
      >
        <EmptyState
          icon={CloudOff}
          title={t('ai.absent.title')}
          message={t('ai.absent.message')}
        />
      </TabBody>
    );
  };
}
