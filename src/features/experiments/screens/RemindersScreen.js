import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WORKS_WHEN_CLOSED, askToRemind } from '../../../services/reminders/reminders';
import { ClockField, Notice, Rows, Screen, SwitchRow, Text } from '../../../shared/components/index.js';
import { useAttempt } from '../../../shared/hooks/index.js';
import { chooseReminders, useReminderChoice } from '../hooks/reminderChoice.js';

export function RemindersScreen() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const choice = useReminderChoice();
  const [permission, setPermission] = useState('granted');

  const turn = (kind, on) =>
    attempt(async () => {
      const answer = on ? await askToRemind(t('experiments.reminders.title')) : 'granted';
      setPermission(answer);
      if (answer === 'granted') await chooseReminders({ [kind]: on });
    });

  return (
    <Screen leave="close" title={t('experiments.reminders.title')}>
      <Text variant="soft">{t('experiments.reminders.intro')}</Text>
      <Rows>
        {['daily', 'verdict'].map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`experiments.reminders.${kind}`)}
            detail={t(`experiments.reminders.${kind}Detail`)}
            on={choice[kind]}
            onChange={(on) => turn(kind, on)}
          />
        ))}
      </Rows>
      {choice.daily && (
        <ClockField
          mode="time"
          label={t('experiments.reminders.time')}
          value={choice.time}
          onChange={(time) => attempt(() => chooseReminders({ time }))}
        />
      )}
      {permission !== 'granted' && <Notice tone="caution" text={t(`experiments.reminders.${permission}`)} />}
      {!WORKS_WHEN_CLOSED && <Notice text={t('experiments.reminders.browser')} />}
    </Screen>
  );
}
