import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Mask,
  Rect,
  Stop,
} from 'react-native-svg';
import { useResizeCount } from '../hooks/use-resize-count';

const NOTCH_RADIUS = 12;

/** The two ends of each edge, and the way towards it. */
const EDGES = {
  left: {
    ends: { x1: '0%', y1: '0%', x2: '0%', y2: '100%' },
    towards: { x1: 1, y1: 0, x2: 0, y2: 0 },
  },
  right: {
    ends: { x1: '100%', y1: '0%', x2: '100%', y2: '100%' },
    towards: { x1: 0, y1: 0, x2: 1, y2: 0 },
  },
  top: {
    ends: { x1: '0%', y1: '0%', x2: '100%', y2: '0%' },
    towards: { x1: 0, y1: 1, x2: 0, y2: 0 },
  },
  bottom: {
    ends: { x1: '0%', y1: '100%', x2: '100%', y2: '100%' },
    towards: { x1: 0, y1: 0, x2: 0, y2: 1 },
  },
};

export type TornEdge = keyof typeof EDGES;

interface TicketPaperProps {
  torn: TornEdge;
  outerColor: string;
  tornColor: string;
}

/**
 * Fills one half of a ticket. The notches are cut out of it, so whatever lies
 * behind shows through, and nothing has to be measured first.
 */
export const TicketPaper = memo(function TicketPaper({
  torn,
  outerColor,
  tornColor,
}: TicketPaperProps): ReactNode {
  const id = useId();
  // Native SVG caches percentage paths, so a resize must remount it.
  const [resizeCount, handleLayout] = useResizeCount();
  const { ends, towards } = EDGES[torn];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Svg key={resizeCount} width="100%" height="100%">
        <Defs>
          <LinearGradient id={`fill${id}`} {...towards}>
            <Stop offset={0} stopColor={outerColor} />
            <Stop offset={1} stopColor={tornColor} />
          </LinearGradient>
          <Mask id={`cut${id}`} maskUnits="userSpaceOnUse">
            <Rect width="100%" height="100%" fill="white" />
            <Line
              {...ends}
              stroke="black"
              strokeOpacity={0.85}
              strokeWidth={3}
              strokeDasharray={[5, 5]}
            />
            <Circle cx={ends.x1} cy={ends.y1} r={NOTCH_RADIUS} fill="black" />
            <Circle cx={ends.x2} cy={ends.y2} r={NOTCH_RADIUS} fill="black" />
          </Mask>
        </Defs>
        <Rect
          width="100%"
          height="100%"
          fill={`url(#fill${id})`}
          mask={`url(#cut${id})`}
        />
      </Svg>
    </View>
  );
});
