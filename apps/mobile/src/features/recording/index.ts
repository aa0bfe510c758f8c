export { EditIntroScreen } from './intro/EditIntroScreen';
export { IntroPanel } from './intro/IntroPanel';
export { useIntro } from './intro/use-intro';
export { MicrophoneButton } from './MicrophoneButton';
export { RecordingSheet } from './RecordingSheet';
export { TranscriptionProvider } from './TranscriptionProvider';
export { useRecordingControl } from './use-recording-control';
export { useTranscription } from './use-transcription';
