import { Banner, Button } from '@earnstile/ui';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobFailure } from './deck-job';
import { failureText } from './failure-text';

interface FailureFooterProps {
  failure: JobFailure;
  onRetry: () => void;
  onChatbot: () => void;
}

export function FailureFooter({
  failure,
  onRetry,
  onChatbot,
}: FailureFooterProps): ReactNode {
  const { t } = useTranslation();
  const offline = failure.reason === 'offline';
  const retry = { label: t('common.retry'), onPress: onRetry };
  const chatbot = { label: t('ai.useChatbot'), onPress: onChatbot };
  return (
    <>
      <Banner
        tone="wrong"
        icon={offline ? WifiOff : undefined}
        message={failureText(t, failure)}
        action={offline ? retry : chatbot}
      />
      <Button
        icon={offline ? MessageSquareText : RotateCw}
        {...(offline ? chatbot : retry)}
      />
    </>
  );
}
