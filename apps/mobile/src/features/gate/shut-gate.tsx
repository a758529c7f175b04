import { useEffect, useState, type ReactNode } from 'react';
import { useLanguage } from '../../shell/locale';
import { useAndroidBack } from '../../shell/use-android-back';
import { useStore } from '../../store';
import { loadPiles, type RoundSource } from '../round/open-round';
import { RoundFlow } from '../round/round-flow';
import { spendTicket } from './actions';
import type { GateProps } from './gate-props';
import { SummaryActions } from './summary-actions';
import { TicketScreen } from './ticket-screen';

/** The cards load while the pause runs, once it has been drawn. */
const PRELOAD_AFTER_MS = 400;

interface ShutGateProps extends GateProps<'shut'> {
  /** While true, this only preloads the lock's cards. */
  isPaused: boolean;
}

/** Switches between the ticket screen and the rounds of a shut lock. */
export function ShutGate({ isPaused, ...props }: ShutGateProps): ReactNode {
  const { request, decision } = props;
  const store = useStore();
  const language = useLanguage();
  const [step, setStep] = useState<'ticket' | 'round'>('ticket');
  const { id, deckIds, cardsPerRound } = decision.lock;
  const source: RoundSource = {
    owner: `lock:${id}`,
    deckIds,
    size: cardsPerRound,
  };
  const handleSpend = (): void => void spendTicket(store, request);

  useEffect(() => {
    const timer = setTimeout(
      () => void loadPiles(store, deckIds, language),
      PRELOAD_AFTER_MS
    );
    return () => clearTimeout(timer);
  }, [store, deckIds, language]);

  useAndroidBack(() => setStep('ticket'), step === 'round');

  if (isPaused) return null;
  if (step === 'ticket') {
    return (
      <TicketScreen
        {...props}
        owner={source.owner}
        onSpend={handleSpend}
        onRound={() => setStep('round')}
      />
    );
  }
  return (
    <RoundFlow
      source={source}
      onClose={() => setStep('ticket')}
      nextSteps={(startNextRound) => (
        <SummaryActions
          {...props}
          onSpend={handleSpend}
          onRound={startNextRound}
        />
      )}
    />
  );
}
