import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../shell/tab-screen';
import { DataSection } from '../backup/data-section';
import { AboutSection } from './about-section';
import { AppearanceSection } from './appearance-section';
import { GeneralSection } from './general-section';
import { LocksSection } from './locks-section';
import { PlanTicket } from './plan-ticket';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <PlanTicket />
      <GeneralSection />
      <AppearanceSection />
      <LocksSection />
      <DataSection />
      <AboutSection />
    </TabScreen>
  );
}
