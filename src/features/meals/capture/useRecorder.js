import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { dropScratch, readScratch } from '#src/services/media/scratchFiles.js';

// The low preset records AMR on Android, which the server does not take.
const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const SHORTEST_MS = 700;
const TICK_MS = 250;

async function begin(recorder) {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
  recorder.record();
  return { since: Date.now(), uri: recorder.uri };
}

async function end(recorder) {
  try {
    await recorder.stop();
    return recorder.uri;
  } finally {
    await setAudioModeAsync({ allowsRecording: false });
  }
}

// A browser keeps the microphone open until it is told. A phone has released the recorder by now, and refuses, but
// the file that it began is still there.
async function discard(recorder, started) {
  const { uri } = await started;
  dropScratch(await end(recorder).catch(() => uri));
}

/**
 * `allowed` is null while the microphone is asked for, and `seconds` null unless it records.
 * `stop()` resolves to the recording as base64, or to null when it was too short to hold a word.
 */
export function useRecorder() {
  const recorder = useAudioRecorder(OPTIONS);
  const starting = useRef(null);
  const [allowed, setAllowed] = useState(null);
  const [clock, setClock] = useState(null);
  const isRecording = clock !== null;

  useEffect(() => {
    requestRecordingPermissionsAsync().then(
      ({ granted }) => setAllowed(granted),
      () => setAllowed(false),
    );
  }, []);

  useEffect(() => {
    if (!isRecording) return undefined;
    const timer = setInterval(() => setClock((last) => last && { ...last, now: Date.now() }), TICK_MS);
    return () => clearInterval(timer);
  }, [isRecording]);

  useLayoutEffect(
    () => () => {
      if (starting.current) discard(recorder, starting.current).catch(() => {});
    },
    [recorder],
  );

  return {
    allowed,
    seconds: clock && Math.floor((clock.now - clock.since) / 1000),
    isStarted: () => starting.current !== null,
    start() {
      starting.current ??= begin(recorder);
      starting.current.then(
        ({ since }) => setClock({ since, now: since }),
        () => setAllowed(false),
      );
    },
    async stop() {
      const started = starting.current;
      starting.current = null;
      const { since } = await started;
      const length = Date.now() - since;
      setClock(null);
      const uri = await end(recorder);
      try {
        return length < SHORTEST_MS ? null : await readScratch(uri);
      } finally {
        dropScratch(uri);
      }
    },
  };
}
