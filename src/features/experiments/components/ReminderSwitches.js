import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WORKS_WHEN_CLOSED, askToRemind } from '#src/services/reminders/reminders.js';
import { Notice, Rows, SwitchRow } from '#src/shared/components/index.js';
import { useAttempt } from '#src/shared/hooks/index.js';
import { chooseReminders, useReminderChoice } from '../hooks/reminderChoice.js';

/** A switch for each of `switches` ({ kinds, ...row }), which shows its first kind and turns them all. */
export function ReminderSwitches({ switches }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const choice = useReminderChoice();
  const [permission, setPermission] = useState('granted');

  const turn = (kinds, on) =>
    attempt(async () => {
      const answer = on ? await askToRemind(t('experiments.reminders.title')) : 'granted';
      setPermission(answer);
      if (answer === 'granted') await chooseReminders(Object.fromEntries(kinds.map((kind) => [kind, on])));
    });

  return (
    <>
      <Rows>
        {switches.map(({ kinds, ...row }) => (
          <SwitchRow key={kinds[0]} {...row} on={choice[kinds[0]]} onChange={(on) => turn(kinds, on)} />
        ))}
      </Rows>
      {permission !== 'granted' && <Notice tone="caution" text={t(`experiments.reminders.${permission}`)} />}
      {!WORKS_WHEN_CLOSED && (choice.daily || choice.verdict) && <Notice text={t('experiments.reminders.browser')} />}
    </>
  );
}
