import type { Settings } from '@earnstile/core';
import type { ReactNode } from 'react';

export interface StepProps {
  /** The back button and the progress indicator. */
  header: ReactNode;
  /**
   * Shows the next step. The last step saves `profile.onboarded` with the
   * `settings` of every step, and resolves to false if that save failed.
   */
  onNext: (settings?: Partial<Settings>) => Promise<boolean>;
}
