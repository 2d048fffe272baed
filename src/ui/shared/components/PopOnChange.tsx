import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/tokens';

type Props = {
  value: string | boolean;
  /** Identifies the record, so that a recycled list row showing another one does not animate. */
  recordId: string;
  children: ReactNode;
};

/** Briefly enlarges its children when `value` changes. Reanimated skips this under Reduce Motion. */
export function PopOnChange({ value, recordId, children }: Props): ReactElement {
  const scale = useSharedValue(1);
  const previousRef = useRef({ value, recordId });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { value, recordId };
    if (previous.recordId !== recordId || previous.value === value) return;
    const timing = { duration: MOTION_DURATION_MS };
    scale.set(withSequence(withTiming(1.25, timing), withTiming(1, timing)));
  }, [value, recordId, scale]);

  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
