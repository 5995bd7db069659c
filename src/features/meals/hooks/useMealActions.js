import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { editOf, mealWrites } from '#src/core/meals.js';
import { TOAST_MS, useToast } from '#src/shared/components/index.js';
import { useAttempt, useSave, useSingleRun, useUndoable } from '#src/shared/hooks/index.js';
import { dayParam } from '../newMeal.js';
import { useAnalyser } from './useAnalysis.js';

const UNDO_MS = TOAST_MS + 1000;

export function useMealActions(meal) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const analyser = useAnalyser();
  const save = useSave();
  const attempt = useAttempt();
  const toast = useToast();
  const { offer } = useUndoable();
  const run = useSingleRun();
  const showDay = (date) => navigation.popTo('MealLog', { date: dayParam(date) });
  const saveAndAnalyse = (changes) => save(editOf(meal, changes)).then(analyser.run);

  async function approve(changes) {
    if (!(await save(mealWrites(meal, { ...changes, status: 'approved' })))) return;
    toast({ text: t('meals.saved') });
    showDay(changes.date ?? meal.data.date);
    attempt(() => analyser.eraseMedia(meal));
  }

  async function remove() {
    // Media that cannot be erased now goes with the analyser's next pass.
    analyser.spareMedia(meal, UNDO_MS).catch(() => {});
    if (!(await save({ ...editOf(meal), deleted: true }))) return;
    offer(() => saveAndAnalyse(meal.data), t('meals.removed'));
    showDay(meal.data.date);
  }

  return {
    approve: (changes) => run(() => approve(changes)),
    remove: () => run(remove),
    analyseAgain: () => saveAndAnalyse({ status: 'pending_analysis' }),
  };
}
