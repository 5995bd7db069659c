// Web Locks exist only on HTTPS and localhost. Elsewhere the queue is still safe, since its keys never collide.
export const withTabLock = (name, work) => (navigator.locks ? navigator.locks.request(`hsc/${name}`, work) : work());

export function onOtherTabWrite(listener) {
  const onStorage = ({ key }) => key && listener(key);
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
