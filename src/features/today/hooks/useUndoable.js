import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/index.js';
import { useSave } from '../../../shared/hooks/index.js';

const asDeleted = (records) => records.map((record) => ({ ...record, deleted: true }));

/** `add(records, text)` and `remove(records)` save, offer an undo, and resolve to whether they saved. */
export function useUndoable() {
  const { t } = useTranslation();
  const save = useSave();
  const toast = useToast();
  async function change(writes, undoWrites, text) {
    const saved = await save(writes);
    if (saved) toast({ text, action: { label: t('common.undo'), onPress: () => save(undoWrites) } });
    return saved;
  }
  return {
    add: (records, text) => change(records, asDeleted(records), text),
    remove: (records) => change(asDeleted(records), records, t('today.deleted')),
  };
}
