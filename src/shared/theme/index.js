export { face } from './fonts';
export { layout, surfaces, tinted } from './surfaces.js';
export { enlarged, useFontScale } from './textSize';
export { accents, colors, corners, sizes, space, tint } from './tokens.js';
export { type } from './type.js';
