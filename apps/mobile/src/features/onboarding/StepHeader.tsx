import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NavigationBar } from '@/components';
import { RADII, SPACING, useColors } from '@/theme';

const STEPS = ['welcome', 'skill', 'goals', 'intro'] as const;

export function StepHeader({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const stepIndex = STEPS.indexOf(step);

  return (
    <NavigationBar>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { step: stepIndex + 1, stepCount: STEPS.length })}
        style={styles.steps}
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.step,
              { backgroundColor: index <= stepIndex ? colors.text : colors.border },
            ]}
          />
        ))}
      </View>
    </NavigationBar>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, height: 4, borderRadius: RADII.round },
});
