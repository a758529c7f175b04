import { IconButton, Screen, TopBar, type ScreenProps } from '@earnstile/ui';
import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from './navigation';

interface PushedScreenProps extends Omit<ScreenProps, 'header'> {
  title?: string;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
  /** Where Back leads when a link opened this screen directly. */
  parent?: Href;
}

/** A screen on the stack: Back, a centred title, and its actions. */
export function PushedScreen({
  title,
  actions,
  parent,
  ...props
}: PushedScreenProps): ReactNode {
  const { t } = useTranslation();
  const back = (
    <IconButton
      directional
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => goBack(parent)}
    />
  );
  return (
    <Screen
      header={<TopBar title={title} start={back} end={actions} />}
      {...props}
    />
  );
}
