import type { Settings } from '@earnstile/core';
import { Redirect, router } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useStore, type Store } from '../../store';
import { AppsStep } from './apps-step';
import { IdeaStep } from './idea-step';
import { NoticesStep } from './notices-step';
import { PermissionStep } from './permission-step';
import { StepBar } from './step-bar';
import type { StepProps } from './step-props';
import { StudyStep } from './study-step';

/** Omits the steps that are complete, and those whose service is absent. */
function getPendingSteps({
  services,
  state,
}: Store): ComponentType<StepProps>[] {
  const { blocker, notifier } = services;
  const { profile, locks, blockerStatus } = state.getState();
  if (profile.onboarded) return [];
  return [
    IdeaStep,
    blocker && blockerStatus !== 'active' && PermissionStep,
    notifier && NoticesStep,
    blocker && locks.length === 0 && AppsStep,
    !blocker && StudyStep,
  ].filter((step) => !!step);
}

export function WelcomeScreen(): ReactNode {
  const store = useStore();
  const [steps] = useState(() => getPendingSteps(store));
  const [stepIndex, setStepIndex] = useState(0);
  const [pendingSettings, setPendingSettings] = useState<Partial<Settings>>({});
  const Step = steps[stepIndex];
  if (!Step) return <Redirect href="/" />;

  const completeStep: StepProps['onNext'] = async (stepSettings) => {
    const settings = { ...pendingSettings, ...stepSettings };
    if (stepIndex < steps.length - 1) {
      setPendingSettings(settings);
      setStepIndex(stepIndex + 1);
      return true;
    }
    const outcome = await store.change(({ profile }) => ({
      profile: {
        ...profile,
        onboarded: true,
        settings: { ...profile.settings, ...settings },
      },
    }));
    if (outcome !== 'failed') router.dismissTo('/');
    return outcome !== 'failed';
  };

  return (
    <Step
      header={
        <StepBar
          stepNumber={stepIndex + 1}
          stepCount={steps.length}
          onBack={() => setStepIndex(stepIndex - 1)}
        />
      }
      onNext={completeStep}
    />
  );
}
