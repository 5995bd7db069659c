// The camera and audio libraries load with these two, apart from the meal screens.
export { PhotoCapture } from './PhotoCapture.js';
export { VoiceCapture } from './VoiceCapture.js';
