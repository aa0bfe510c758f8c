import { LANGUAGE_CODES } from '@sotto/shared';
import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@/components';
import { LANGUAGE_NAMES } from '@/i18n';
import { useProfile, useUpdateProfile } from '@/runtime';

/** Saves the choice at once. `RootNavigator` applies the profile's language. */
export function LanguageList({ onSelect }: { onSelect?: () => void }): ReactElement {
  const { lang } = useProfile();
  const updateProfile = useUpdateProfile();

  return (
    <RowGroup>
      {LANGUAGE_CODES.map((code) => (
        <ChoiceRow
          key={code}
          label={LANGUAGE_NAMES[code]}
          isSelected={code === lang}
          onPress={() => updateProfile.mutate({ lang: code }, { onSuccess: onSelect })}
        />
      ))}
    </RowGroup>
  );
}
