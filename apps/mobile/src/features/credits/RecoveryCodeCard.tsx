import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Callout, presentToast, Text } from '@/components';
import { useServices } from '@/services';
import { COMPACT_FONT_SCALE, RADII, SPACING, useColors } from '@/theme';
import { splitRecoveryCode } from './recovery-code';

export function RecoveryCodeCard({ installId }: { installId: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const colors = useColors();
  const groups = splitRecoveryCode(installId);
  // Spaces between the characters make a screen reader spell each group.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

  function copyCode(): void {
    system.copyText(groups.join('-')).then(
      () => presentToast(t('credits.recovery.copied')),
      () => presentToast(t('credits.recovery.copyFailed')),
    );
  }

  return (
    <Callout icon={KeyRound} title={t('credits.recovery.ownCodeTitle')} style={styles.card}>
      <View
        accessible
        aria-label={spokenCode}
        style={[styles.code, { backgroundColor: colors.accentTint }]}
      >
        {groups.map((group, index) => (
          <Text
            key={index}
            variant="label"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.group}
          >
            {group}
          </Text>
        ))}
      </View>
      <Text variant="caption" color="textMuted">
        {t('credits.recovery.privacy')}
      </Text>
      <Button label={t('credits.recovery.copy')} icon={Copy} onPress={copyCode} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.control,
  },
  group: {
    minWidth: '25%',
    paddingHorizontal: 2,
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: 0.4,
    fontVariant: ['tabular-nums'],
  },
});
