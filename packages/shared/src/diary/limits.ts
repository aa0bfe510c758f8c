/** Applies to typing a new note. Transcripts and imported entries are kept whole. */
export const MAX_NOTE_LENGTH = 5000;
export const MAX_QUESTION_LENGTH = 500;
export const MAX_GOAL_COUNT = 3;
export const MAX_GOAL_LENGTH = 80;
export const MAX_RECORDING_SECONDS = 600;
export const MAX_INTRO_SECONDS = 120;
