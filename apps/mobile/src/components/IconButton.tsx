import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SIZES, type ColorName } from '@/theme';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

export const ICON_BUTTON_COLORS = {
  secondary: { background: 'surface', color: 'text', hasBorder: true },
  primary: { background: 'text', color: 'background', hasBorder: false },
  disabled: { background: 'surfaceMuted', color: 'textMuted', hasBorder: false },
} satisfies Record<string, { background: ColorName; color: ColorName; hasBorder: boolean }>;

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = ICON_BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled}>
      <IconDisc glyph={icon} size={SIZES.touchTarget} {...colors} />
    </Touchable>
  );
}
