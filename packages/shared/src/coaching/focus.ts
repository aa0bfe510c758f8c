import { MAX_INTRO_LENGTH, type Focus } from '../api';
import { shortenText } from '../text/text-budget';

/** Copies field by field, so that a whole `Profile` can be passed without sending its install id. */
export function buildFocus({ lang, skill, goals, introText }: Focus): Focus {
  return {
    lang,
    skill,
    goals,
    introText: introText ? shortenText(introText, MAX_INTRO_LENGTH) : null,
  };
}
