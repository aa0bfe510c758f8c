export * from './entry-changes';
export * from './EntryCaption';
export * from './EntryCard';
export * from './EntryDetail';
export * from './RecordingCard';
export * from './transcription';
export * from './TypeSheet';
export * from './use-day-entries';
