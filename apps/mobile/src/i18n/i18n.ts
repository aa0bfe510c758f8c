// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong plurals.
import 'intl-pluralrules';

import { LANGUAGE_CODES, type LanguageCode } from '@sotto/shared';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Catalogue, UninflectedCatalogue } from './catalogue';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { pt } from './pt';

interface Messages {
  [key: string]: string | Messages;
}

export const CATALOGUES: Record<LanguageCode, Catalogue | UninflectedCatalogue> = {
  en,
  es,
  fr,
  de,
  pt,
  it,
  ja,
};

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

// Spanish, French, Portuguese and Italian put whole millions in the plural category `many`.
// When that key is missing, i18next falls back to English rather than to `other`.
function addManyForms(messages: Messages): Messages {
  const result: Messages = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(CATALOGUES).map(([code, catalogue]) => [
      code,
      { translation: addManyForms(catalogue) },
    ]),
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
