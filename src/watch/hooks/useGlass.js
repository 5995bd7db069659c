import { useEffect, useState } from 'react';
import { localDay } from '#src/core/days.js';
import { newId } from '#src/storage/newId.js';
import { useLink } from './useLink.js';
import { useSaving } from './useSaving.js';

export const GLASS_ML = 250;
const UNDO_MS = 5000;

/** `add()` logs a glass of water. For five seconds `undo` is the function that takes it back. */
export function useGlass() {
  const store = useLink('store');
  const [failed, attempt] = useSaving();
  const [last, setLast] = useState(null);
  useEffect(() => {
    const timer = last && setTimeout(() => setLast(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [last]);

  async function add() {
    const at = new Date().toISOString();
    const data = { kind: 'water', amount: GLASS_ML, at, date: localDay(at), source: 'watch' };
    const glass = { type: 'intakeLog', id: newId(), data };
    await store.save([glass]);
    setLast({ ...glass, notBefore: Date.now() + 1 });
  }
  const undo = () => store.save([{ ...last, deleted: true }]).then(() => setLast(null));

  return { failed, add: () => attempt(add), undo: last && (() => attempt(undo)) };
}
