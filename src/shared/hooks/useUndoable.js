import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast.js';
import { useSave } from './useSave.js';

const asDeleted = (records) => records.map((record) => ({ ...record, deleted: true }));

/**
 * `add(records, text)`, `remove(records, text?)` and `change(writes, undoWrites, text)` save, offer an undo, and resolve
 * to whether they saved. `offer(undo, text?)` does so for a deletion that is no record's.
 */
export function useUndoable() {
  const { t } = useTranslation();
  const save = useSave();
  const toast = useToast();
  const offer = (undo, text = t('common.deleted')) =>
    toast({ text, action: { label: t('common.undo'), onPress: undo } });
  async function change(writes, undoWrites, text) {
    const saved = await save(writes);
    if (saved) offer(() => save(undoWrites), text);
    return saved;
  }
  return {
    offer,
    change,
    add: (records, text) => change(records, asDeleted(records), text),
    remove: (records, text) => change(asDeleted(records), records, text),
  };
}
