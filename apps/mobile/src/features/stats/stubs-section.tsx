import type { Stub } from '@earnstile/core';
import { Section } from '@earnstile/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StubRow } from '../wallet/stub-row';

interface StubsSectionProps {
  title: string;
  stubs: readonly Stub[];
}

export function StubsSection({ title, stubs }: StubsSectionProps): ReactNode {
  const { t } = useTranslation();
  if (stubs.length === 0) return null;
  return (
    <Section
      title={title}
      action={{
        label: t('common.seeAll'),
        onPress: () => router.push('/stubs'),
      }}
    >
      {stubs.map((stub) => (
        <StubRow key={stub.id} stub={stub} />
      ))}
    </Section>
  );
}
