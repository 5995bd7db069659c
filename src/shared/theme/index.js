export { face } from './fonts';
export { layout, surfaces, tinted, type } from './styles.js';
export { enlarged, useFontScale } from './textSize';
export { accents, colors, corners, sizes, space, tint } from './tokens.js';
