import { MAX_GOAL_COUNT, MAX_GOAL_LENGTH } from '@sotto/shared';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  CharacterCounter,
  IconButton,
  PageTitle,
  presentToast,
  ScrollScreen,
  TextField,
} from '@/components';
import { SPACING } from '@/theme';
import { GoalOption } from './GoalOption';

interface GoalsFormProps {
  header: ReactNode;
  initialGoals: string[];
  submitLabel: string;
  onSubmit: (goals: string[]) => void;
}

export function GoalsForm({
  header,
  initialGoals,
  submitLabel,
  onSubmit,
}: GoalsFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useForm({ defaultValues: { goals: initialGoals, ownGoal: '' } });
  const goals = useWatch({ control, name: 'goals' });
  const ownGoal = useWatch({ control, name: 'ownGoal' }).trim();

  const suggestedGoals = Object.values(t('profile.suggestedGoals', { returnObjects: true }));
  const listedGoals = new Set([...goals.filter((goal) => !isSuggested(goal)), ...suggestedGoals]);
  const isOwnGoalTooLong = ownGoal.length > MAX_GOAL_LENGTH;
  // A goal that is typed but not yet added still counts, so that submitting cannot lose it.
  const goalsWithOwnGoal = ownGoal ? [...new Set([...goals, ownGoal])] : goals;

  function isSuggested(goal: string): boolean {
    return suggestedGoals.some((suggestedGoal) => suggestedGoal === goal);
  }

  function checkGoalCount(nextGoals: string[]): boolean {
    if (nextGoals.length > MAX_GOAL_COUNT) presentToast(t('profile.goalsLimit'));
    return nextGoals.length <= MAX_GOAL_COUNT;
  }

  function toggleGoal(goal: string): void {
    const nextGoals = goals.includes(goal)
      ? goals.filter((other) => other !== goal)
      : [...goals, goal];
    if (checkGoalCount(nextGoals)) setValue('goals', nextGoals);
  }

  function addOwnGoal(): void {
    if (isOwnGoalTooLong || !checkGoalCount(goalsWithOwnGoal)) return;
    setValue('goals', goalsWithOwnGoal);
    setValue('ownGoal', '');
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={submitLabel}
          isDisabled={goalsWithOwnGoal.length === 0 || isOwnGoalTooLong}
          onPress={() => checkGoalCount(goalsWithOwnGoal) && onSubmit(goalsWithOwnGoal)}
        />
      }
    >
      <PageTitle title={t('profile.goalsTitle')} subtitle={t('profile.goalsSubtitle')} />
      <View style={styles.ownGoal}>
        <Controller
          control={control}
          name="ownGoal"
          render={({ field }) => (
            <TextField
              label={t('profile.ownGoal')}
              placeholder={t('profile.ownGoalPlaceholder')}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={addOwnGoal}
              returnKeyType="done"
              style={styles.field}
            />
          )}
        />
        <IconButton
          label={t('profile.addGoal')}
          icon={Plus}
          variant="primary"
          isDisabled={!ownGoal || isOwnGoalTooLong}
          onPress={addOwnGoal}
        />
      </View>
      <CharacterCounter length={ownGoal.length} maxLength={MAX_GOAL_LENGTH} />
      <View style={styles.goals}>
        {[...listedGoals].map((goal) => (
          <GoalOption
            key={goal}
            goal={goal}
            isSelected={goals.includes(goal)}
            onPress={() => toggleGoal(goal)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  ownGoal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1, minWidth: 0 },
  goals: { gap: SPACING.sm },
});
