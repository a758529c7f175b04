import { FOCUS_LENGTHS, focusNeeds, type FocusLength } from '@earnstile/core';
import { Button, Group, NightScreen, SwitchRow } from '@earnstile/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { joinWithDots } from '../../shell/locale';
import { goBack } from '../../shell/navigation';
import { useApp, useStore } from '../../store';
import { openPaywall } from '../pro/open-paywall';
import { beginFocus } from './actions';
import { ExitKeyStep } from './exit-key-step';
import { FocusPreview } from './focus-preview';
import { FocusWarnings } from './focus-warnings';
import { LengthPicker } from './length-picker';

interface Choice {
  length: FocusLength;
  strict: boolean;
}

const FREE_CHOICE: Choice = { length: FOCUS_LENGTHS[0], strict: false };

export function FocusSetup(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const profile = useApp((state) => state.profile);
  const [wish, setWish] = useState(FREE_CHOICE);
  const [sharingKey, setSharingKey] = useState(false);

  const needs = (choice: Partial<Choice>): ReturnType<typeof focusNeeds> => {
    const { length, strict } = { ...FREE_CHOICE, ...choice };
    return focusNeeds(profile, length, strict);
  };
  // A wish that needs Pro is remembered, and takes effect once that is bought.
  const { length, strict } = needs(wish) ? FREE_CHOICE : wish;

  const choose = (choice: Partial<Choice>): void => {
    setWish({ length, strict, ...choice });
    const feature = needs(choice);
    if (feature) openPaywall(feature);
  };
  const start = async (minutes: FocusLength, key?: string): Promise<void> => {
    const outcome = await beginFocus(store, minutes, key);
    if (outcome === 'focusMinutes' || outcome === 'strictFocus')
      openPaywall(outcome);
  };

  if (sharingKey) {
    return (
      <ExitKeyStep
        length={wish.length}
        onCancel={() => setSharingKey(false)}
        onSent={(key) => start(wish.length, key)}
      />
    );
  }
  return (
    <NightScreen
      header={<CloseBar title={t('focus.title')} onClose={goBack} />}
      footer={
        <Button
          label={strict ? t('common.continue') : t('focus.start')}
          onPress={() => (strict ? setSharingKey(true) : start(length))}
        />
      }
    >
      <FocusWarnings />
      <FocusPreview length={length} />
      <LengthPicker
        length={length}
        needsPro={(each) => needs({ length: each }) !== null}
        onChange={(chosen) => choose({ length: chosen })}
      />
      <Group>
        <SwitchRow
          icon={KeyRound}
          title={joinWithDots(
            t('focus.strict'),
            needs({ strict: true }) && t('common.pro')
          )}
          detail={t('focus.strictDetail')}
          checked={strict}
          onChange={(chosen) => choose({ strict: chosen })}
        />
      </Group>
    </NightScreen>
  );
}
