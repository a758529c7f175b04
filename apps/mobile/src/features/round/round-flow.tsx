import { EmptyState, NightScreen } from '@earnstile/ui';
import Layers from 'lucide-react-native/icons/layers';
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { CloseBar } from '../../shell/close-bar';
import { useLanguage } from '../../shell/locale';
import { useStore } from '../../store';
import {
  cardOf,
  openRound,
  saveAnswer,
  type OpenRound,
  type RoundSource,
} from './open-round';
import { RoundScreen } from './round-screen';
import { SummaryScreen } from './summary-screen';

interface RoundFlowProps {
  source: RoundSource;
  onClose: () => void;
  /** The summary's buttons. `again` deals another round. */
  nextSteps: (again: () => void) => ReactNode;
}

function OneRound({
  source,
  onClose,
  nextSteps,
  again,
}: RoundFlowProps & { again: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const language = useLanguage();
  const [open, setOpen] = useState<OpenRound | null>();
  // One behind the round while the answered card's feedback shows.
  const [showing, setShowing] = useState(0);

  const deal = useEffectEvent(() => openRound(store, source, language));
  useEffect(() => {
    void deal().then((dealt) => {
      setOpen(dealt);
      setShowing(dealt?.round.results.length ?? 0);
    });
  }, []);

  const card = open && cardOf(open, open.round.cardQueue[showing]);
  if (open && card) {
    const submitAnswer = async (right: boolean): Promise<boolean> => {
      const saved = await saveAnswer(store, open, right);
      if (saved === 'stale') again();
      if (typeof saved === 'string') return false;
      // A transition, so that the card's verdict is painted before the header.
      startTransition(() => setOpen(saved));
      return true;
    };
    return (
      <RoundScreen
        open={open}
        showing={showing}
        card={card}
        onAnswer={submitAnswer}
        onNext={() => setShowing(showing + 1)}
        onClose={onClose}
      />
    );
  }
  if (open?.stub)
    return (
      <SummaryScreen open={open} stub={open.stub} footer={nextSteps(again)} />
    );

  return (
    <NightScreen header={<CloseBar onClose={onClose} />}>
      {open === null && (
        <EmptyState
          icon={Layers}
          title={t('round.notStarted')}
          action={{ label: t('common.retry'), onPress: again }}
        />
      )}
    </NightScreen>
  );
}

/** Rounds from one source, each from its deal or resumption to its summary. */
export function RoundFlow(props: RoundFlowProps): ReactNode {
  const [played, setPlayed] = useState(0);
  return (
    <OneRound key={played} {...props} again={() => setPlayed(played + 1)} />
  );
}
