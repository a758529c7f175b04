import {
  Badge,
  Box,
  Card,
  Spotlight,
  Text,
  useAnnouncement,
  useIsShortWindow,
} from '@earnstile/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../../shell/locale';
import { CardPicture } from '../card-picture';
import { ClipButton } from '../clip-button';
import { sizeFor, type FaceProps } from './mode';

export const SHORT_PROMPT = 80;

interface CardFaceProps extends FaceProps {
  /** What to do, after the deck's title. */
  task?: string;
  /** In place of the card's plain prompt. */
  prompt?: ReactNode;
  children?: ReactNode;
}

/** The card itself: its deck, picture, prompt and clip, and a right answer's tick. */
export function CardFace({
  card,
  deckTitle,
  task,
  prompt,
  rightNote,
  verdict,
  children,
}: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const successMessage = verdict?.right
    ? joinWithDots(t('round.right'), rightNote)
    : '';
  const mayListen =
    !!card.audioText && (card.audioText === card.prompt || verdict !== null);
  const hasSmallPicture = useIsShortWindow() || verdict?.right === false;
  useAnnouncement(successMessage);

  return (
    <Card padded={false} tw="grow justify-center gap-4 rounded-xl px-5 py-6">
      {!!card.imageUri && (
        <CardPicture
          imageUri={card.imageUri}
          width="100%"
          height={hasSmallPicture ? 72 : 132}
        />
      )}
      <Box tw="flex-row items-center gap-3">
        <Spotlight tw="flex-1 gap-2">
          <Text variant="overline" color="muted" numberOfLines={2}>
            {joinWithDots(deckTitle, task)}
          </Text>
          <Text
            testID="prompt"
            role="heading"
            aria-level={2}
            variant={sizeFor(card.prompt, SHORT_PROMPT)}
          >
            {prompt ?? card.prompt}
          </Text>
          {!!card.hint && <Text color="muted">{card.hint}</Text>}
        </Spotlight>
        {mayListen && <ClipButton card={card} />}
      </Box>
      {children}
      <Box
        role="status"
        tw="pointer-events-none absolute inset-x-0 -top-2 items-center"
      >
        {!!successMessage && (
          <Badge
            testID="right"
            tone="right"
            icon={Check}
            label={successMessage}
            tw="border-right"
          />
        )}
      </Box>
    </Card>
  );
}
