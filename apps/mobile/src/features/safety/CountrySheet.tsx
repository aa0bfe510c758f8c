import { CRISIS_LINES } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, RowGroup, Sheet, Text } from '@/components';
import { usePreferences, useUpdatePreferences } from '@/runtime';

// CLDR's code for an unknown region. It has no line, and unlike null it overrides the device's.
const UNLISTED_REGION_CODE = 'ZZ';

interface CountrySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CountrySheet({ isOpen, onClose }: CountrySheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { crisisRegionCode } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  const countries = Object.values(CRISIS_LINES)
    .map(({ regionCode }) => ({ regionCode, label: t(`safety.countries.${regionCode}`) }))
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  const choices = [
    { regionCode: null, label: t('safety.help.deviceCountry') },
    ...countries,
    { regionCode: UNLISTED_REGION_CODE, label: t('safety.help.otherCountry') },
  ];

  function selectRegion(regionCode: string | null): void {
    updatePreferences.mutate({ crisisRegionCode: regionCode });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text variant="headline" role="heading">
        {t('safety.notice.chooseCountry')}
      </Text>
      <RowGroup>
        {choices.map(({ regionCode, label }) => (
          <ChoiceRow
            key={label}
            label={label}
            isSelected={regionCode === crisisRegionCode}
            onPress={() => selectRegion(regionCode)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
