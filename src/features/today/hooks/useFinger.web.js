import { useEffect, useEffectEvent, useRef } from 'react';

export function useFinger({ isHeld, onMove, onLift, onCancel }) {
  const ref = useRef(null);
  const follow = useEffectEvent((event) => {
    if (!isHeld) return;
    if (event.type === 'pointermove') onMove(event.pageY);
    else if (event.type === 'pointerup') onLift();
    else if (event.type === 'pointercancel') onCancel();
    else event.preventDefault();
  });
  useEffect(() => {
    const ended = new AbortController();
    const listen = (target, type) =>
      target.addEventListener(type, (event) => follow(event), { passive: false, signal: ended.signal });
    for (const type of ['pointermove', 'pointerup', 'pointercancel']) listen(window, type);
    // A browser lets scrolling be stopped only by a listener that was there when the touch began.
    for (const type of ['touchmove', 'contextmenu', 'selectstart']) listen(ref.current, type);
    return () => ended.abort();
  }, []);
  return { ref };
}
