export interface RecorderStatus {
  /** False once the system has paused or ended the recording, for example for a call. */
  isRecording: boolean;
  durationMs: number;
  /** From -160 to 0 dBFS, or null when the device reports no level. */
  levelDb: number | null;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** Starts a new file. Returns the file's URI if it is known yet. */
  start(): Promise<string | null>;
  getStatus(): RecorderStatus;
  /** Finishes the file and returns its URI. */
  stop(): Promise<string | null>;
}

export interface Player {
  isPlaying: boolean;
  positionSeconds: number;
  play(): void;
  pause(): void;
}

/** What `FormData` takes as a file: a descriptor on the phone, and a Blob elsewhere. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Recordings that are not yet text. The phone's own backup leaves them out. */
export interface AudioFileStorage {
  /** Moves the recorder's file in as `fileName`. Does nothing if there is no file at the URI. */
  adoptFile(recorderUri: string, fileName: string): Promise<void>;
  deleteRecorderFile(recorderUri: string): Promise<void>;
  hasFile(fileName: string): Promise<boolean>;
  getFileUri(fileName: string): Promise<string>;
  createUploadPart(fileName: string): Promise<UploadPart>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
