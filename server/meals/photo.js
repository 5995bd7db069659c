import { JPG } from 'image-size/types/jpg';
import { PNG } from 'image-size/types/png';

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
