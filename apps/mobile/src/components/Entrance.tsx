import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, SPACING } from '@/theme';

interface EntranceProps {
  /** The position in a sequence whose parts appear one after another. */
  index?: number;
  children: ReactNode;
}

/** Fades and slides its children in. With reduced motion, Reanimated shows them at once. */
export function Entrance({ index = 0, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.md }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(index * MOTION.staggerMs, withTiming(1, { duration: MOTION.entranceMs })),
    );
  }, [index, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
