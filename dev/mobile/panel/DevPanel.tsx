import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Chip, ChipGroup, GroupTitle, Text } from '@/components';
import type { Services } from '@/services';
import { SPACING } from '@/theme';
import {
  loadSampleDiary,
  PROVIDER_SCENARIOS,
  setProviderScenario,
  setWallet,
  type ProviderScenario,
} from './dev-actions';
import { StoreControls } from './StoreControls';

const WALLET_PRESETS = [
  { label: 'Two trial days left', trialDaysLeft: 2, credits: 0 },
  { label: 'End trial, 2 credits', trialDaysLeft: 0, credits: 2 },
  { label: 'End trial, 40 credits', trialDaysLeft: 0, credits: 40 },
];

interface DevPanelProps {
  services: Services;
  onRelaunch: () => void;
}

export function DevPanel({ services, onRelaunch }: DevPanelProps): ReactElement {
  const [activeScenario, setActiveScenario] = useState<ProviderScenario>('success');
  const [status, setStatus] = useState('');

  function runAction(label: string, action: Promise<void>, onDone: () => void): void {
    setStatus('');
    action.then(
      () => {
        onDone();
        setStatus(`Done: ${label}`);
      },
      (error: Error) => setStatus(`${label} failed: ${error.message}`),
    );
  }

  return (
    <Card>
      <Text variant="headline">Dev panel</Text>
      <Button
        label="Load sample diary"
        isCompact
        onPress={() => runAction('Load sample diary', loadSampleDiary(services), onRelaunch)}
      />
      <GroupTitle title="Wallet" />
      <View style={styles.presets}>
        {WALLET_PRESETS.map(({ label, ...wallet }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            isCompact
            onPress={() => runAction(label, setWallet(services, wallet), onRelaunch)}
          />
        ))}
      </View>
      <StoreControls runAction={runAction} />
      <GroupTitle title="Stand-in AI provider" />
      <ChipGroup>
        {PROVIDER_SCENARIOS.map((scenario) => (
          <Chip
            key={scenario}
            label={scenario}
            tone={scenario === activeScenario ? 'accent' : 'muted'}
            onPress={() =>
              runAction(scenario, setProviderScenario(services, scenario), () =>
                setActiveScenario(scenario),
              )
            }
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="textMuted">
        {status}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: { gap: SPACING.sm },
});
