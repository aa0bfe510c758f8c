import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SIZES, SPACING } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useNavigateBack } from './use-navigation';

interface NavigationBarProps {
  title?: string;
  /** Fills the middle in place of a title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({ title, children, trailing }: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();

  return (
    <View style={styles.bar}>
      <IconButton label={t('common.back')} icon={ChevronLeft} onPress={navigateBack} />
      <View style={styles.middle}>
        {title && (
          <Text
            variant="label"
            role="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      {(title || trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  middle: { flex: 1 },
  trailing: {
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
});
