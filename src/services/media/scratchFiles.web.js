import { fromByteArray } from 'base64-js';

export const readScratch = async (uri) => fromByteArray(new Uint8Array(await (await fetch(uri)).arrayBuffer()));

export const dropScratch = (uri) => URL.revokeObjectURL(uri);
