import { useCallback, useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

interface GridScroll {
  scrollable: boolean;

  /** The grid is still moving from a fling, so a touch is meant to stop it and not to switch. */
  coasting: boolean;
  onGrip(buttonId: string, gripped: boolean): void;
  scroll: ScrollViewProps;
}

export function useGridScroll(): GridScroll {
  // Until it is measured, a touch is treated as one that might become a scroll.
  const [scrollable, setScrollable] = useState(true);
  const [gripped, setGripped] = useState(false);
  const [coasting, setCoasting] = useState(false);
  const halt = (): void => setCoasting(false);
  const grips = useRef(new Set<string>());
  const heights = useRef<{ view?: number; content?: number }>({});

  const onGrip = useCallback((buttonId: string, held: boolean) => {
    if (held) grips.current.add(buttonId);
    else grips.current.delete(buttonId);
    setGripped(grips.current.size > 0);
  }, []);

  const measure = (part: "view" | "content", height: number): void => {
    // A screen that is covered has no height, which says nothing about how it will come back.
    if (height > 0) heights.current[part] = height;
    const { view, content } = heights.current;
    if (view && content) setScrollable(content > view + 1);
  };

  return {
    scrollable,
    coasting,
    onGrip,
    scroll: {
      onMomentumScrollBegin: () => setCoasting(true),
      onMomentumScrollEnd: halt,
      // A fling that a finger stops may never report its end.
      onScrollEndDrag: halt,
      onTouchEnd: halt,
      scrollEnabled: !gripped,
      onLayout: ({ nativeEvent }) => measure("view", nativeEvent.layout.height),
      onContentSizeChange: (_, height) => measure("content", height),
    },
  };
}
