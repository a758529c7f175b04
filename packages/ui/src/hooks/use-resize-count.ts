import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Counts size changes after the first layout. Pass the handler to `onLayout`. */
export function useResizeCount(): [number, (event: LayoutChangeEvent) => void] {
  const previousSize = useRef<string>(null);
  const [resizeCount, setResizeCount] = useState(0);
  const handleLayout = ({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void => {
    const size = `${layout.width}x${layout.height}`;
    if (previousSize.current !== null && previousSize.current !== size) {
      setResizeCount((count) => count + 1);
    }
    previousSize.current = size;
  };
  return [resizeCount, handleLayout];
}
