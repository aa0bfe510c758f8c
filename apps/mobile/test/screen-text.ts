// Text that several features show.
export const CRISIS_TITLE = 'You don’t have to carry this alone';
export const OFFLINE_ERROR_TEXT = 'You’re offline — try again when connected';
