import { allows } from '@earnstile/core';
import { Banner } from '@earnstile/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../store';

/** Renders only for a profile without Pro. */
export function ProNotice(): ReactNode {
  const { t } = useTranslation();
  const isAllowed = useApp(({ profile }) => allows(profile, 'aiDecks'));
  if (isAllowed) return null;
  return <Banner tone="accent" icon={Sparkles} message={t('ai.needsPro')} />;
}
