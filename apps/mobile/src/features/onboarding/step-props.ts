import type { ReactNode } from 'react';

export interface StepProps {
  /** The back button and the progress indicator. */
  header: ReactNode;
  /**
   * Shows the next step. On the last step it saves `profile.onboarded` and
   * navigates to Home. Resolves to false if that save failed.
   */
  onNext: () => Promise<boolean>;
}
