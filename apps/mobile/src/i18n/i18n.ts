// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plurals.
import 'intl-pluralrules';

import { LANGUAGE_CODES, type LanguageCode } from '@sotto/shared';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Catalogue, UninflectedCatalogue } from './catalogue';
import { de } from './de';
import { en } from './en';
import { ja } from './ja';

const CATALOGUES: Partial<Record<LanguageCode, Catalogue | UninflectedCatalogue>> = { en, de, ja };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  ja: '日本語',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(CATALOGUES).map(([code, catalogue]) => [code, { translation: catalogue }]),
  ),
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export function getTagLanguage(languageTag: string): LanguageCode | undefined {
  return LANGUAGE_CODES.find((code) => languageTag.split('-')[0] === code);
}

/** Returns the first of the device's languages that Sotto speaks, or English. */
export function selectDefaultLanguage(languageTags: string[]): LanguageCode {
  return languageTags.map(getTagLanguage).find(Boolean) ?? 'en';
}
