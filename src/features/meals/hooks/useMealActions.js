import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { editOf, isPending } from '../../../core/meals.js';
import { useToast } from '../../../shared/components/index.js';
import { useAttempt, useSave } from '../../../shared/hooks/index.js';
import { useAnalyser } from './useAnalysis.js';

export function useMealActions(meal) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const analyser = useAnalyser();
  const save = useSave();
  const attempt = useAttempt();
  const toast = useToast();
  const finishing = useRef(false);

  async function finish(write, message) {
    if (finishing.current) return;
    finishing.current = true;
    if (!(await save(write))) return void (finishing.current = false);
    toast(message);
    navigation.popTo('MealLog', { date: meal.data.date });
    attempt(() => analyser.eraseMedia(meal));
  }

  // A waiting meal is nothing without its media, so it cannot be brought back.
  const undo = !isPending(meal) && { label: t('common.undo'), onPress: () => save(editOf(meal)) };

  return {
    approve: (changes) => finish(editOf(meal, { ...changes, status: 'approved' }), { text: t('meals.saved') }),
    remove: () => finish({ ...editOf(meal), deleted: true }, { text: t('meals.removed'), action: undo }),
    analyseAgain: () => save(editOf(meal, { status: 'pending_analysis' })).then(analyser.run),
  };
}
