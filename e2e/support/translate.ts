import { i18n } from '../../apps/mobile/src/i18n/i18n';

export { i18n };

/** Reads the app's own catalogues, in the language last given to `i18n.changeLanguage`. */
export const t = i18n.t.bind(i18n) as typeof i18n.t;
