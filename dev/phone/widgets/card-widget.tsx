import {
  WIDGET_LIMITS,
  type CardEntry,
  type CardLabels,
  type WidgetAnswer,
} from '@earnstile/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { widgets } from '../../services';
import { openEarnstile } from './open-earnstile';

interface CardWidgetProps {
  entry: CardEntry;
  labels: CardLabels;
  answer: WidgetAnswer | undefined;
}

function CardStub({
  entry: { card },
  labels,
  answer,
}: CardWidgetProps): ReactNode {
  if (!card) {
    return (
      <div className="widget-verdict">
        <Ticket size={32} color="currentColor" />
      </div>
    );
  }
  if (answer) {
    const Icon = answer.right ? CircleCheck : CircleX;
    return (
      <div className="widget-verdict" data-right={answer.right} role="status">
        <Icon size={32} color="currentColor" />
        <span>{answer.right ? labels.right : labels.wrong}</span>
        <b dir="auto">{card.choices[card.answerIndex]}</b>
      </div>
    );
  }
  return card.choices.map((choice, index) => (
    <button
      key={index}
      dir="auto"
      onClick={() => widgets.answerCard(card, index)}
    >
      <span>{choice}</span>
    </button>
  ));
}

export function CardWidget(props: CardWidgetProps): ReactNode {
  const { entry, labels, answer } = props;
  const { card, nextCardText } = entry;
  const prompt = card?.prompt ?? nextCardText;
  return (
    <section
      className="widget widget-wide widget-card"
      data-testid="widget-card"
      aria-label={labels.title}
    >
      <button className="widget-question" onClick={openEarnstile}>
        <span className="widget-title">
          <span>{labels.title}</span>
        </span>
        <span
          className="widget-prompt"
          data-long={prompt.length > WIDGET_LIMITS.largePromptLength}
        >
          <bdi>{prompt}</bdi>
        </span>
        {card && <small>{answer ? nextCardText : card.caption}</small>}
      </button>
      <div className="widget-card-stub" data-testid="widget-choices">
        <CardStub {...props} />
      </div>
    </section>
  );
}
