import { useTranslation } from 'react-i18next';
import { goalWrites, goalsOn } from '#src/core/goals.js';
import { GoalFields, UnitChoices, useGoalsForm } from '#src/shared/components/GoalsForm.js';
import { Button, LeaveGuard, Screen, Text } from '#src/shared/components/index.js';
import { useRecordsOf, useSave, useToday } from '#src/shared/hooks/index.js';

export function GoalsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const save = useSave();
  const goalRecords = useRecordsOf('goals');
  const form = useGoalsForm(goalsOn(today, goalRecords));

  async function submit() {
    const goals = form.read();
    if (goals && (await save(goalWrites(today, goals, goalRecords)))) navigation.popTo('SettingsHome');
  }

  return (
    <Screen
      leave="back"
      title={t('settings.goals.title')}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <UnitChoices />
      <GoalFields form={form} />
      <Text variant="caption">{t('settings.goals.note')}</Text>
      <LeaveGuard unsaved={form.changed} />
    </Screen>
  );
}
