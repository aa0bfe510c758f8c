import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { useColors } from '@/theme';
import {
  LOGO_BAR_WIDTH,
  LOGO_BARS,
  LOGO_HORIZON,
  LOGO_HORIZON_GAP,
  LOGO_VIEW_BOX,
} from './logo-geometry';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const WAVE_PERIOD_MS = 1800;
const WAVE_DEPTH = 0.3;
const WAVE_RADIANS_PER_UNIT = 0.05;

interface SunBarProps {
  x: number;
  height: number;
  fill: string;
  /** Runs from 0 to 1 and repeats. */
  phase: SharedValue<number>;
  depth: number;
}

function SunBar({ x, height, fill, phase, depth }: SunBarProps): ReactElement {
  const baseY = LOGO_HORIZON.y - LOGO_HORIZON_GAP;
  const animatedProps = useAnimatedProps(() => {
    const wave = (1 + Math.sin(phase.get() * 2 * Math.PI - x * WAVE_RADIANS_PER_UNIT)) / 2;
    const currentHeight = height * (1 - depth * wave);
    return { y: baseY - currentHeight, height: currentHeight };
  });
  return (
    <AnimatedRect
      x={x}
      width={LOGO_BAR_WIDTH}
      rx={LOGO_BAR_WIDTH / 2}
      fill={fill}
      animatedProps={animatedProps}
    />
  );
}

interface LogoProps {
  width?: number;
  /** Moves the bars, as the picture of a wait. */
  isAnimated?: boolean;
}

export function Logo({ width = 144, isAnimated = false }: LogoProps): ReactElement {
  const colors = useColors();
  const isMoving = !useReducedMotion() && isAnimated;
  const phase = useSharedValue(0);

  useEffect(() => {
    phase.set(0);
    if (!isMoving) return;
    phase.set(withRepeat(withTiming(1, { duration: WAVE_PERIOD_MS, easing: Easing.linear }), -1));
  }, [isMoving, phase]);

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * LOGO_VIEW_BOX.height) / LOGO_VIEW_BOX.width}
        viewBox={`0 0 ${LOGO_VIEW_BOX.width} ${LOGO_VIEW_BOX.height}`}
      >
        {LOGO_BARS.map(({ x, sunHeight }) => (
          <SunBar
            key={x}
            x={x}
            height={sunHeight}
            fill={colors.accent}
            phase={phase}
            depth={isMoving ? WAVE_DEPTH : 0}
          />
        ))}
        <Line
          x1={0}
          x2={LOGO_VIEW_BOX.width}
          y1={LOGO_HORIZON.y}
          y2={LOGO_HORIZON.y}
          stroke={colors.textMuted}
          strokeWidth={LOGO_HORIZON.strokeWidth}
        />
        {LOGO_BARS.map(({ x, reflectionHeight }) => (
          <Rect
            key={x}
            x={x}
            y={LOGO_HORIZON.y + LOGO_HORIZON_GAP}
            width={LOGO_BAR_WIDTH}
            height={reflectionHeight}
            rx={LOGO_BAR_WIDTH / 2}
            fill={colors.accent}
            opacity={0.35}
          />
        ))}
      </Svg>
    </View>
  );
}
