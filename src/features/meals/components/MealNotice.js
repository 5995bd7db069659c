import { useTranslation } from 'react-i18next';
import { isPending } from '#src/core/meals.js';
import { Button, Notice, Text, Waiting } from '#src/shared/components/index.js';
import { useAccount, useErrorText } from '#src/shared/hooks/index.js';
import { useProgress } from '../hooks/useAnalysis.js';

/** Where a meal's analysis stands. */
export function MealNotice({ meal, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { account } = useAccount();
  const { stage, isHeld } = useProgress(meal);
  const { status, problem, items } = meal.data;

  if (isPending(meal)) {
    if (stage === 'analysing') return <Waiting text={t('meals.states.analysing')} />;
    return <Notice icon="stopwatch" title={t(`meals.states.${stage}`)} text={t(`meals.pending.${stage}`)} />;
  }
  if (problem) {
    return (
      <Notice tone="caution" title={errorText(problem)} text={t('meals.enterInstead')}>
        {isHeld && onRetry && <Button small kind="secondary" label={t('common.retry')} onPress={onRetry} />}
      </Notice>
    );
  }
  if (status !== 'draft' || items.length === 0) return null;
  return <Text variant="soft">{t(account.sample ? 'meals.sampleDraft' : 'meals.checkDraft')}</Text>;
}
