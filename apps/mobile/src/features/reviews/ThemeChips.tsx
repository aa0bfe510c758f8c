import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components';

export function ThemeChips({ themes }: { themes: string[] }): ReactElement | null {
  if (themes.length === 0) return null;
  return (
    <ChipGroup>
      {themes.map((theme) => (
        <Chip key={theme} label={theme} />
      ))}
    </ChipGroup>
  );
}
