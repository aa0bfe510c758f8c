import { useState, type ReactElement } from 'react';

import { Button, Chip, ChipGroup, GroupTitle } from '@/components';
import { standInStore, STORE_SCENARIOS, type StoreScenario } from '../stand-in-store';

const APPROVE_LABEL = 'Approve pending purchases';

interface StoreControlsProps {
  runAction: (label: string, action: Promise<void>, onDone: () => void) => void;
}

export function StoreControls({ runAction }: StoreControlsProps): ReactElement {
  const [activeScenario, setActiveScenario] = useState(standInStore.scenario);

  function selectScenario(scenario: StoreScenario): void {
    standInStore.setScenario(scenario);
    setActiveScenario(scenario);
  }

  return (
    <>
      <GroupTitle title="Stand-in store" />
      <ChipGroup>
        {STORE_SCENARIOS.map((scenario) => (
          <Chip
            key={scenario}
            label={scenario}
            tone={scenario === activeScenario ? 'accent' : 'muted'}
            onPress={() => selectScenario(scenario)}
          />
        ))}
      </ChipGroup>
      {activeScenario === 'pending' && (
        <Button
          label={APPROVE_LABEL}
          variant="secondary"
          isCompact
          onPress={() =>
            runAction(APPROVE_LABEL, standInStore.approvePendingPurchases(), () =>
              selectScenario('purchased'),
            )
          }
        />
      )}
    </>
  );
}
