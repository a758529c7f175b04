import { radii, type ColorName } from '@earnstile/ui/tokens';
import type { JSX } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';
import { drawLogo, drawTicket, type TicketShape } from './svg';

const APP_NAME = 'Earnstile';

export const FULL_SIZE = {
  width: 'match_parent',
  height: 'match_parent',
} as const;

export type WidgetColors = Record<ColorName, HexColor>;

/** Passed as a prop, because a widget tree supports no hooks or context. */
export interface WidgetFrame {
  /** In density-independent pixels, as is `height`. */
  width: number;
  height: number;
  colors: WidgetColors;
  /** The library has no layout direction, so the trees mirror themselves. */
  rtl: boolean;
}

interface LabelProps {
  text: string;
  size: number;
  color: HexColor;
  align?: 'left' | 'center' | 'right';
  heavy?: boolean;
  maxLines?: number;
}

/** Ignores the system's font scale, because the widget cannot grow or scroll. */
export function Label({
  text,
  size,
  color,
  align = 'center',
  heavy = false,
  maxLines = 1,
}: LabelProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        color,
        fontSize: size,
        textAlign: align,
        fontFamily: heavy ? 'Inter_800ExtraBold' : 'Inter_600SemiBold',
        fontWeight: heavy ? '800' : '600',
      }}
    />
  );
}

export function Icon({
  svg,
  size,
}: {
  svg: string;
  size: number;
}): JSX.Element {
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

interface RowProps {
  rtl: boolean;
  style?: FlexWidgetStyle;
  children: JSX.Element[];
}

export function Row({ rtl, style, children }: RowProps): JSX.Element {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        width: 'match_parent',
        justifyContent: rtl ? 'flex-end' : 'flex-start',
        ...style,
      }}
    >
      {rtl ? [...children].reverse() : children}
    </FlexWidget>
  );
}

interface TicketProps extends ClickActionProps {
  shape: TicketShape;
  children: JSX.Element;
}

export function Ticket({
  shape,
  children,
  ...clickProps
}: TicketProps): JSX.Element {
  return (
    <OverlapWidget style={FULL_SIZE} {...clickProps}>
      <SvgWidget svg={drawTicket(shape)} style={FULL_SIZE} />
      {children}
    </OverlapWidget>
  );
}

/** Shown until the app has published a snapshot. */
export function EmptyWidget({
  frame: { colors },
}: {
  frame: WidgetFrame;
}): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={APP_NAME}
      style={{
        ...FULL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.xl,
        backgroundColor: colors.card,
      }}
    >
      <Icon svg={drawLogo(colors.accent)} size={56} />
    </FlexWidget>
  );
}
