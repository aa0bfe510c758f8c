import { SKILLS, type Skill } from '@sotto/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, IconDisc, OptionCard, PageTitle, ScrollScreen, Text } from '@/components';
import { SPACING } from '@/theme';
import { SKILL_ICONS } from './skill-icons';

// Narrower than this, a name such as "Selbstwahrnehmung" would break in the middle of the word.
const MIN_TWO_COLUMN_WIDTH = 380;

interface SkillFormProps {
  header: ReactNode;
  initialSkill: Skill | null;
  submitLabel: string;
  onSubmit: (skill: Skill) => void;
}

export function SkillForm({
  header,
  initialSkill,
  submitLabel,
  onSubmit,
}: SkillFormProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const [selectedSkill, setSelectedSkill] = useState(initialSkill);

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!selectedSkill}
          onPress={() => selectedSkill && onSubmit(selectedSkill)}
        />
      }
    >
      <PageTitle title={t('profile.skillTitle')} subtitle={t('profile.skillSubtitle')} />
      <View role="radiogroup" style={styles.grid}>
        {SKILLS.map((skill) => {
          const isSelected = skill === selectedSkill;
          return (
            <OptionCard
              key={skill}
              role="radio"
              label={t(`profile.skills.${skill}.name`)}
              isSelected={isSelected}
              onPress={() => setSelectedSkill(skill)}
              style={[styles.option, hasTwoColumns ? styles.tile : styles.row]}
            >
              <IconDisc
                glyph={SKILL_ICONS[skill]}
                background={isSelected ? 'accent' : 'surfaceMuted'}
                color={isSelected ? 'onAccent' : 'text'}
              />
              <View style={styles.labels}>
                <Text variant="label">{t(`profile.skills.${skill}.name`)}</Text>
                <Text variant="caption" color="textMuted">
                  {t(`profile.skills.${skill}.description`)}
                </Text>
              </View>
            </OptionCard>
          );
        })}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: { padding: SPACING.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: SPACING.sm },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flexShrink: 1, gap: 2 },
});
