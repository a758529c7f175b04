import type {
  CalendarDay,
  FigureText,
  StreakEntry,
  WalletEntry,
} from '@earnstile/core';
import type { JSX } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import {
  FULL_SIZE,
  Icon,
  Label,
  Row,
  Ticket,
  type WidgetFrame,
} from './primitives';
import { drawIcon, drawLogo, type TicketShape } from './svg';

const STUB_HEIGHT = 52;
const LARGE_FIGURE_LENGTH = 2;

interface FigureTicketProps {
  frame: WidgetFrame;
  text: FigureText;
  iconSvg: string;
  gradient: TicketShape['gradient'];
  ink: HexColor;
  /** The content of the stub. */
  children: JSX.Element;
}

function FigureTicket({
  frame: { width, height, rtl },
  text,
  iconSvg,
  gradient,
  ink,
  children,
}: FigureTicketProps): JSX.Element {
  const perforation = { y: height - STUB_HEIGHT };
  const figureSize = text.figure.length > LARGE_FIGURE_LENGTH ? 24 : 44;
  return (
    <Ticket
      shape={{ width, height, perforation, gradient, ink }}
      clickAction="OPEN_APP"
      accessibilityLabel={text.accessibilityLabel}
    >
      <FlexWidget
        style={{ ...FULL_SIZE, paddingTop: 16, paddingHorizontal: 16 }}
      >
        <Row
          rtl={rtl}
          style={{ justifyContent: 'space-between', alignItems: 'center' }}
        >
          <Label text={text.title} size={14} color={ink} />
          <Icon svg={iconSvg} size={20} />
        </Row>
        <FlexWidget
          style={{ width: 'match_parent', flex: 1, justifyContent: 'center' }}
        >
          {/* A top-aligned LinearLayout aligns the baselines of its texts. */}
          <Row rtl={rtl} style={{ flexGap: 4 }}>
            <Label text={text.figure} size={figureSize} color={ink} heavy />
            <Label text={text.unit} size={16} color={ink} />
          </Row>
        </FlexWidget>
        <FlexWidget
          style={{
            width: 'match_parent',
            height: STUB_HEIGHT,
            justifyContent: 'center',
            alignItems: rtl ? 'flex-end' : 'flex-start',
          }}
        >
          {children}
        </FlexWidget>
      </FlexWidget>
    </Ticket>
  );
}

export function WalletWidget({
  frame,
  entry,
}: {
  frame: WidgetFrame;
  entry: WalletEntry;
}): JSX.Element {
  const { colors, rtl } = frame;
  return (
    <FigureTicket
      frame={frame}
      text={entry}
      iconSvg={drawLogo(colors.navy)}
      gradient={[colors['accent-light'], colors.accent]}
      ink={colors.navy}
    >
      <Label
        text={entry.earnedToday}
        size={12}
        color={colors.navy}
        align={rtl ? 'right' : 'left'}
        maxLines={2}
      />
    </FigureTicket>
  );
}

export function StreakWidget({
  frame,
  entry,
}: {
  frame: WidgetFrame;
  entry: StreakEntry;
}): JSX.Element {
  const { colors, rtl } = frame;
  const markStyles: Record<CalendarDay['mark'], FlexWidgetStyle> = {
    played: { backgroundColor: colors.accent },
    forgiven: { borderWidth: 4, borderColor: colors.progress },
    open: { borderWidth: 2, borderColor: colors.accent },
    missed: { backgroundColor: colors.line },
    future: { backgroundColor: colors.line },
  };
  return (
    <FigureTicket
      frame={frame}
      text={entry}
      iconSvg={drawIcon('flame', colors.accent)}
      gradient={[colors.card, colors.card]}
      ink={colors.ink}
    >
      <Row rtl={rtl} style={{ justifyContent: 'space-between' }}>
        {entry.week.map(({ label, mark }, index) => (
          <FlexWidget key={index} style={{ alignItems: 'center', flexGap: 2 }}>
            <FlexWidget
              style={{
                width: 12,
                height: 12,
                borderRadius: 6,
                ...markStyles[mark],
              }}
            />
            <Label text={label} size={11} color={colors.muted} />
          </FlexWidget>
        ))}
      </Row>
    </FigureTicket>
  );
}
