import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  /** Whether the content is taller than the viewport. */
  overflows: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

export function useScrollOverflow(): ScrollOverflow {
  const heights = useRef({ viewport: Infinity, content: 0 });
  const [overflows, setOverflows] = useState(false);
  const setHeight = (part: 'viewport' | 'content', height: number): void => {
    heights.current[part] = Math.round(height);
    setOverflows(heights.current.content > heights.current.viewport);
  };
  return {
    overflows,
    scrollViewProps: {
      onLayout: (event) =>
        setHeight('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setHeight('content', height),
    },
  };
}
