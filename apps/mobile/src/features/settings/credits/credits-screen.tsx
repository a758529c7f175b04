import { Banner, Group, Row, Section } from '@earnstile/ui';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../../shell/pushed-screen';
import { CREDITS, type Credit } from './credits';
import { LicenceSheet } from './licence-sheet';

const KINDS = Object.keys(CREDITS) as (keyof typeof CREDITS)[];

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  return (
    <PushedScreen title={t('settings.credits.title')} parent="/settings">
      <Banner
        tone="accent"
        icon={Heart}
        message={t('settings.credits.about')}
      />
      {KINDS.map((kind) => (
        <Section key={kind} title={t(`settings.credits.${kind}`)}>
          <Group>
            {CREDITS[kind].map((credit) => (
              <Row
                key={credit.name}
                title={credit.name}
                detail={credit.notice}
                onPress={() => setSelectedCredit(credit)}
              />
            ))}
          </Group>
        </Section>
      ))}
      {selectedCredit && (
        <LicenceSheet
          {...selectedCredit}
          onClose={() => setSelectedCredit(null)}
        />
      )}
    </PushedScreen>
  );
}
