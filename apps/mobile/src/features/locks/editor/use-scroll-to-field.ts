import { useRef, type RefCallback, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

interface ScrollToField {
  scrollRef: RefObject<ScrollView | null>;
  /** For the one view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  /** For the view that holds these fields. */
  placeOf: (...fields: string[]) => RefCallback<View>;
  scrollToFirst: (fields: string[]) => void;
}

/** Brings a field's message into view, wherever Save was pressed. */
export function useScrollToField(): ScrollToField {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const places = useRef(new Map<string, View | null>());
  return {
    scrollRef,
    contentRef,
    placeOf:
      (...fields) =>
      (view) => {
        for (const field of fields) places.current.set(field, view);
      },
    scrollToFirst(fields) {
      const [, view] =
        [...places.current].find(([field]) => fields.includes(field)) ?? [];
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current?.scrollTo({ y })
      );
    },
  };
}
