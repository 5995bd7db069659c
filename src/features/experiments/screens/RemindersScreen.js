import { useTranslation } from 'react-i18next';
import { ClockField, Screen, Text } from '#src/shared/components/index.js';
import { useAttempt } from '#src/shared/hooks/index.js';
import { ReminderSwitches } from '../components/ReminderSwitches.js';
import { chooseReminders, useReminderChoice } from '../hooks/reminderChoice.js';

export function RemindersScreen() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const choice = useReminderChoice();
  const switches = ['daily', 'verdict'].map((kind) => ({
    kinds: [kind],
    title: t(`experiments.reminders.${kind}`),
    detail: t(`experiments.reminders.${kind}Detail`),
  }));
  const timeField = (name, hint) => (
    <ClockField
      mode="time"
      label={t(`experiments.reminders.${name}`)}
      hint={hint}
      value={choice[name]}
      onChange={(time) => attempt(() => chooseReminders({ [name]: time }))}
    />
  );

  return (
    <Screen leave="close" title={t('experiments.reminders.title')}>
      <Text variant="soft">{t('experiments.reminders.intro')}</Text>
      <ReminderSwitches switches={switches} />
      {choice.daily && timeField('morningTime', t('experiments.reminders.morningHint'))}
      {choice.daily && timeField('time')}
    </Screen>
  );
}
