import { crc32, deflateSync } from 'node:zlib';
import { hasFfmpeg } from '#server/meals/media.js';

/** Why a test of voice meals is skipped, or false. */
export const WITHOUT_FFMPEG = (await hasFfmpeg({})) ? false : 'ffmpeg is not installed';

function chunk(name, data) {
  const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(name), data, Buffer.alloc(4)]);
  bytes.writeUInt32BE(data.length);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** A black PNG. */
export function png(width = 8, height = 8) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 0, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.alloc((width + 1) * height))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

export const PLACE = 'Home kitchen';

/** `jpeg` with EXIF data whose GPS section names PLACE, and which says to turn the picture a quarter. */
export function withLocation(jpeg) {
  const entry = (tag, kind, count, value) =>
    [tag, kind].map((short) => short.toString(16).padStart(4, '0')).join('') +
    [count, value].map((long) => long.toString(16).padStart(8, '0')).join('');
  const orientation = entry(0x0112, 3, 1, 6 << 16);
  const gpsPointer = entry(0x8825, 4, 1, 38);
  const areaName = entry(0x001c, 7, PLACE.length, 56);
  const tiff = Buffer.from(`4d4d002a000000080002${orientation}${gpsPointer}000000000001${areaName}00000000`, 'hex');
  const segment = Buffer.concat([Buffer.from('ffe10000', 'hex'), Buffer.from('Exif\0\0'), tiff, Buffer.from(PLACE)]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}
