import { useState } from 'react';

import type { AudioFileStorage, Player, Recorder } from '@/services';

export class FakeAudioFiles implements AudioFileStorage {
  /** The files in the audio directory. */
  fileNames = new Set<string>();
  /** The files that the recorder has written and that have not been moved. */
  recorderUris = new Set<string>();

  async adoptFile(recorderUri: string, fileName: string) {
    if (this.recorderUris.delete(recorderUri)) this.fileNames.add(fileName);
  }

  async deleteRecorderFile(recorderUri: string) {
    this.recorderUris.delete(recorderUri);
  }

  async hasFile(fileName: string) {
    return this.fileNames.has(fileName);
  }

  async getFileUri(fileName: string) {
    return `file:///audio/${fileName}`;
  }

  async createUploadPart(fileName: string) {
    return { uri: await this.getFileUri(fileName), name: fileName, type: 'audio/mp4' };
  }

  async deleteFile(fileName: string) {
    this.fileNames.delete(fileName);
  }

  async deleteAllFiles() {
    this.fileNames.clear();
  }
}

/** Follows Jest's fake clock. */
export class FakeRecorder implements Recorder {
  isPermissionGranted = true;
  isRecording = false;
  levelDb: number | null = -20;
  private startedAtMs = 0;
  private uri = '';
  private fileCount = 0;

  constructor(private readonly audioFiles: FakeAudioFiles) {}

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async start() {
    this.fileCount += 1;
    this.uri = `file:///cache/recording-${this.fileCount}.m4a`;
    this.audioFiles.recorderUris.add(this.uri);
    this.isRecording = true;
    this.startedAtMs = Date.now();
    return this.uri;
  }

  getStatus() {
    // As in expo-audio, the duration resets once the recorder has stopped.
    const durationMs = this.isRecording ? Date.now() - this.startedAtMs : 0;
    return { isRecording: this.isRecording, durationMs, levelDb: this.levelDb };
  }

  async stop() {
    this.isRecording = false;
    return this.uri;
  }
}

export function useFakePlayer(): Player {
  const [isPlaying, setIsPlaying] = useState(false);
  return {
    isPlaying,
    positionSeconds: 0,
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
  };
}
