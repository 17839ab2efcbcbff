import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

const DURATION_MS = 220;

/** Returns a translation that animates from `initialOffset` to 0 on mount. */
export function useSlideIn(initialOffset: number): Animated.Value {
  const [offset] = useState(() => new Animated.Value(initialOffset));

  useEffect(() => {
    Animated.timing(offset, { toValue: 0, duration: DURATION_MS, useNativeDriver: true }).start();
  }, [offset]);

  return offset;
}
