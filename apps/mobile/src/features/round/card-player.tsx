import type { CardContent, CardMode } from '@earnstile/core';
import { Box, Button } from '@earnstile/ui';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../shell/use-haptics';
import { MissPanel } from './miss-panel';
import { ChoiceMode } from './modes/choice-mode';
import { MatchMode } from './modes/match-mode';
import type { ModeProps, PlayedCard, Verdict } from './modes/mode';
import { TrueFalseMode } from './modes/true-false-mode';
import { TypedMode } from './modes/typed-mode';
import { TapGuard } from './tap-guard';

const MODES: Record<CardMode, ComponentType<ModeProps>> = {
  choice: ChoiceMode,
  picture: ChoiceMode,
  truefalse: TrueFalseMode,
  typed: TypedMode,
  gap: TypedMode,
  match: MatchMode,
};

/** How long a right answer stays, by what there is to take in. */
const LINGER_MS = { plain: 600, clip: 1100, spelling: 1800 };

export interface CardPlayerProps {
  card: PlayedCard;
  /** The cards that choices are drawn from, and answers are told apart from. */
  deck: readonly CardContent[];
  deckTitle?: string;
  /** Whether a miss shows the card's explanation. */
  explain?: boolean;
  rightNote?: string;
  missNote?: string;
  /** Resolves to whether the answer was kept. If not, it can be given again. */
  onAnswer: (right: boolean) => Promise<boolean> | boolean;
  onNext: () => void;
  onMissShown?: () => void;
}

/** One showing of one card. Give it a new `key` for the next. */
export function CardPlayer({
  explain,
  missNote,
  onAnswer,
  onNext,
  onMissShown,
  ...face
}: CardPlayerProps): ReactNode {
  const { t } = useTranslation();
  const feel = useHaptics();
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const answering = useRef(false);
  const { card } = face;
  const Mode = MODES[card.mode];

  const answer = async (given: Verdict): Promise<void> => {
    if (answering.current) return;
    answering.current = true;
    answering.current = await onAnswer(given.right);
    if (!answering.current) return;
    setVerdict(given);
    feel(given.right ? 'right' : 'wrong');
  };

  const moveOn = useEffectEvent(onNext);
  const speaksNow = !!card.audioText && card.audioText !== card.prompt;
  useEffect(() => {
    if (!verdict?.right) return;
    const stay = verdict.spelling ? 'spelling' : speaksNow ? 'clip' : 'plain';
    const timer = setTimeout(() => moveOn(), LINGER_MS[stay]);
    return () => clearTimeout(timer);
  }, [verdict, speaksNow]);

  return (
    <TapGuard testID={`mode-${card.mode}`} tw="grow gap-3">
      <Mode
        {...face}
        verdict={verdict}
        onAnswer={(given) => void answer(given)}
      />
      {verdict?.right === false && (
        <Box tw="gap-3" onLayout={onMissShown}>
          <MissPanel
            card={card}
            typed={verdict.typed}
            explain={explain}
            note={missNote}
          />
          <TapGuard>
            <Button label={t('round.next')} onPress={onNext} />
          </TapGuard>
        </Box>
      )}
    </TapGuard>
  );
}
