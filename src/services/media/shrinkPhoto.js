import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { dropScratch } from './scratchFiles';

const LONG_SIDE = 1024;

/** A small JPEG, as base64. It is encoded anew from the pixels, so location and other EXIF data stay behind. */
export async function shrinkPhoto({ uri, width, height }) {
  try {
    const steps = ImageManipulator.manipulate(uri);
    const isSmall = width > 0 && Math.max(width, height) <= LONG_SIDE;
    if (!isSmall) steps.resize(width >= height ? { width: LONG_SIDE } : { height: LONG_SIDE });
    const image = await steps.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    dropScratch(saved.uri);
    return saved.base64;
  } finally {
    dropScratch(uri);
  }
}
