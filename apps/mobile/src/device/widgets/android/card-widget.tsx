import {
  WIDGET_LIMITS,
  type CardEntry,
  type CardLabels,
  type HourlyCard,
  type WidgetAnswer,
} from '@earnstile/core';
import { radii } from '@earnstile/ui/tokens';
import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { z } from 'zod';
import { joinWithDots } from '../../../shell/locale';
import {
  FULL_SIZE,
  Icon,
  Label,
  Row,
  Ticket,
  type WidgetColors,
  type WidgetFrame,
} from './primitives';
import { drawIcon, drawLogo } from './svg';

export const ANSWER_ACTION = 'ANSWER';
export const answerClickSchema = z.object({
  key: z.string(),
  choiceIndex: z.int(),
});

const STUB_WIDTH_RATIO = 0.44;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

interface CardWidgetProps {
  frame: WidgetFrame;
  entry: CardEntry;
  labels: CardLabels;
  answer: WidgetAnswer | undefined;
}

function Choices({
  card,
  colors,
}: {
  card: HourlyCard;
  colors: WidgetColors;
}): JSX.Element {
  return (
    <FlexWidget style={{ ...FULL_SIZE, flexGap: 4 }}>
      {card.choices.map((choice, choiceIndex) => (
        <FlexWidget
          key={choiceIndex}
          clickAction={ANSWER_ACTION}
          clickActionData={{ key: card.key, choiceIndex }}
          accessibilityLabel={choice}
          style={{
            ...CENTERED,
            width: 'match_parent',
            height: 0,
            flex: 1,
            paddingHorizontal: 6,
            borderRadius: radii.md,
            backgroundColor: colors.line,
          }}
        >
          <Label text={choice} size={13} color={colors.ink} maxLines={2} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function CardStub({
  frame: { colors },
  entry: { card },
  labels,
  answer,
}: CardWidgetProps): JSX.Element {
  if (!card) return <Icon svg={drawLogo(colors.accent)} size={48} />;
  if (!answer) return <Choices card={card} colors={colors} />;

  const color = answer.right ? colors.right : colors.wrong;
  const verdict = answer.right ? labels.right : labels.wrong;
  const answerText = card.choices[card.answerIndex] ?? '';
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={joinWithDots(verdict, answerText)}
      style={{ ...CENTERED, flexGap: 6 }}
    >
      <Icon svg={drawIcon(answer.right ? 'check' : 'cross', color)} size={32} />
      <Label text={verdict} size={14} color={color} maxLines={2} />
      <Label
        text={answerText}
        size={16}
        color={colors.ink}
        maxLines={3}
        heavy
      />
    </FlexWidget>
  );
}

export function CardWidget(props: CardWidgetProps): JSX.Element {
  const { frame, entry, labels, answer } = props;
  const { width, height, colors, rtl } = frame;
  const stubWidth = Math.round(width * STUB_WIDTH_RATIO);
  const perforation = { x: rtl ? stubWidth : width - stubWidth };
  const align = rtl ? 'right' : 'left';
  const prompt = entry.card?.prompt ?? entry.nextCardText;
  const isShort = prompt.length <= WIDGET_LIMITS.largePromptLength;
  const footer = answer ? entry.nextCardText : (entry.card?.caption ?? '');

  return (
    <Ticket
      shape={{
        width,
        height,
        perforation,
        gradient: [colors.card, colors.card],
        ink: colors.ink,
      }}
    >
      <Row rtl={rtl} style={FULL_SIZE}>
        <FlexWidget
          clickAction="OPEN_APP"
          accessibilityLabel={joinWithDots(labels.title, prompt, footer)}
          style={{
            width: width - stubWidth,
            height: 'match_parent',
            padding: 16,
            justifyContent: 'space-between',
            alignItems: rtl ? 'flex-end' : 'flex-start',
          }}
        >
          <Label
            text={labels.title}
            size={12}
            color={colors.muted}
            align={align}
          />
          <Label
            text={prompt}
            size={isShort ? 20 : 14}
            heavy={isShort}
            color={colors.ink}
            align={align}
            maxLines={5}
          />
          <Label text={footer} size={12} color={colors.muted} align={align} />
        </FlexWidget>
        <FlexWidget
          style={{
            ...CENTERED,
            width: stubWidth,
            height: 'match_parent',
            padding: 12,
          }}
        >
          <CardStub {...props} />
        </FlexWidget>
      </Row>
    </Ticket>
  );
}
