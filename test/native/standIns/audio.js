// expo-audio's recorder, after its source. It writes to the cache from the start, and is released with its component.
import { useEffect, useState } from 'react';
import { cacheFile } from '../support.js';

export const microphone = { userAllows: true, allowsRecording: false, isOn: false };

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const requestRecordingPermissionsAsync = async () => ({ granted: microphone.userAllows });
export const setAudioModeAsync = async ({ allowsRecording }) => void (microphone.allowsRecording = allowsRecording);

class Recorder {
  #uri = null;
  #isReleased = false;

  #checkAlive() {
    if (this.#isReleased) throw new Error('Cannot use shared object that was already released');
  }
  get uri() {
    this.#checkAlive();
    return this.#uri;
  }
  async prepareToRecordAsync() {
    this.#checkAlive();
    this.#uri = cacheFile('recording.m4a', 'an apple');
  }
  record() {
    this.#checkAlive();
    if (!microphone.allowsRecording) throw new Error('Recording not allowed on iOS');
    microphone.isOn = true;
  }
  async stop() {
    this.#checkAlive();
    microphone.isOn = false;
  }
  release() {
    this.#isReleased = true;
    microphone.isOn = false;
  }
}

export function useAudioRecorder() {
  const [recorder] = useState(() => new Recorder());
  useEffect(() => () => recorder.release(), [recorder]);
  return recorder;
}
