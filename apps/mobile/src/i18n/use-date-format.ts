import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { createDateFormat, type DateFormat } from './date-format';
import { getTagLanguage } from './i18n';

export function useDateFormat(): DateFormat {
  const { system } = useServices();
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return useMemo(() => {
    const { languageTags, uses24HourClock } = system.getLocale();
    return createDateFormat({
      // The device's own variant of the language, so that en-GB keeps the day before the month.
      languageTag: languageTags.find((tag) => getTagLanguage(tag) === language) ?? language,
      uses24HourClock,
      joinRange: (kind, start, end) => t(`common.range.${kind}`, { start, end }),
    });
  }, [system, language, t]);
}
