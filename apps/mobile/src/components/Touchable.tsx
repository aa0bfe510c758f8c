import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { MOTION } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SCALE_SPRING_CONFIG = { stiffness: 600, damping: 40, mass: 1 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What the screen reader says. Required, so that no control goes without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. With reduced motion, Reanimated skips the spring. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => scale.set(withSpring(MOTION.pressedScale, SCALE_SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SCALE_SPRING_CONFIG))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
