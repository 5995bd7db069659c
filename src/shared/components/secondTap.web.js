// In a browser a second tap could also land on a field or a picker, so the spot is covered for a moment instead.
import { SECOND_TAP } from './secondTapReach.js';

const cover = document.createElement('div');
Object.assign(cover.style, {
  position: 'fixed',
  zIndex: 10_000,
  padding: `${SECOND_TAP.px}px`,
  transform: 'translate(-50%, -50%)',
  touchAction: 'manipulation',
});
// The focus stays where the first tap put it.
cover.addEventListener('mousedown', (event) => event.preventDefault());

// An animation runs on the frames' clock, so the cover also outlasts a slow drawing of the next screen.
const lifetime = new Animation(new KeyframeEffect(cover, null, SECOND_TAP.ms));
lifetime.addEventListener('finish', () => cover.remove());

export function admitTap({ nativeEvent: { detail: clicks, clientX, clientY } }, repeats) {
  // A key makes no clicks.
  if (repeats || !clicks) return true;
  Object.assign(cover.style, { left: `${clientX}px`, top: `${clientY}px` });
  document.body.append(cover);
  lifetime.cancel();
  lifetime.play();
  return true;
}
