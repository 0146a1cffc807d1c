import { useRef, useState } from "react";

/** `isNearEnd` is true while the scroll view that has `scrollProps` is within `distance` dp of its end. */
export const useScrollEnd = (distance) => {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const metricsRef = useRef({ contentHeight: 0, viewportHeight: 0, offset: 0 });

  const updateMetrics = (changes) => {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { contentHeight, viewportHeight, offset } = metricsRef.current;
    if (viewportHeight > 0) setIsNearEnd(contentHeight - viewportHeight - offset <= distance);
  };

  return {
    isNearEnd,
    scrollProps: {
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
};
