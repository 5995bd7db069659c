// Gets a meal's media ready for a model. Model servers read neither m4a nor webm, so ffmpeg turns a recording into WAV.
import { JPG } from 'image-size/types/jpg';
import { PNG } from 'image-size/types/png';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { VOICE_SECONDS } from '#src/core/meals.js';

const CONVERSION_MS = 20_000;
const SAMPLE_RATE = 16_000;
// A quarter of a second, at two bytes a sample.
const SHORTEST_WAV_BYTES = SAMPLE_RATE / 2;

// Only what phones and browsers record. Playlists, which can name other files and hosts, are not among it.
const INPUT = {
  '-protocol_whitelist': 'file',
  '-format_whitelist': 'mov,matroska,ogg,wav',
  '-codec_whitelist': 'aac,opus,libopus,vorbis,pcm_s16le',
};
const OUTPUT = { '-map': '0:a:0', '-map_metadata': -1, '-t': VOICE_SECONDS + 1, '-ac': 1, '-ar': SAMPLE_RATE };
const flags = (options) => Object.entries(options).flat().map(String);

const ffmpeg = (args, { PATH = process.env.PATH }, signal) =>
  promisify(execFile)('ffmpeg', ['-nostdin', '-loglevel', 'quiet', ...args], {
    env: { PATH },
    timeout: CONVERSION_MS,
    killSignal: 'SIGKILL',
    signal,
  });

export const hasFfmpeg = (env) =>
  ffmpeg(['-version'], env).then(
    () => true,
    () => false,
  );

/** The first minute as 16 kHz mono WAV, or null when `bytes` hold no sound. */
export async function toWav(bytes, env, signal) {
  // An m4a has its index at the end, so it cannot come through a pipe.
  const folder = await mkdtemp(join(env.TMPDIR ?? tmpdir(), 'meal-'));
  const [input, output] = [join(folder, 'recording'), join(folder, 'speech.wav')];
  try {
    await writeFile(input, bytes);
    const wav = await ffmpeg([...flags(INPUT), '-i', input, ...flags(OUTPUT), output], env, signal).then(
      () => readFile(output),
      () => null,
    );
    return wav?.length >= SHORTEST_WAV_BYTES ? wav : null;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

// llama.cpp and Ollama both read these two.
const READERS = { 'image/jpeg': JPG, 'image/png': PNG };
const MAX_PIXELS = 4096 ** 2;

/** `{ type, bytes }` when the header is that of an image of a sane size, else null. */
export function readPhoto(bytes) {
  try {
    const [type, reader] = Object.entries(READERS).find(([, { validate }]) => validate(bytes));
    const { width, height } = reader.calculate(bytes);
    return width * height > 0 && width * height <= MAX_PIXELS ? { type, bytes } : null;
  } catch {
    return null;
  }
}
