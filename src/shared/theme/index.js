export { face } from './fonts';
export { layout, surfaces, tinted } from './surfaces.js';
export { accents, colors, corners, sizes, space, tint } from './tokens.js';
export { type } from './type.js';
