import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '#src/shared/components/index.js';
import { Columns } from './Columns.js';
import { Effects } from './Effects.js';
import { FoundMetrics } from './FoundMetrics.js';
import { Questions } from './Questions.js';
import { ReadingProgress } from './Reading.js';
import { Skipped } from './Skipped.js';
import { UnreadFiles } from './UnreadFiles.js';

export function Preview({ name, history, effects, asked, answers, busy, progress, answer, confirm, cancel }) {
  const { t } = useTranslation();
  const [kept, setKept] = useState({ replaced: false, added: false });
  const count = Object.keys(history.days).length;
  const waiting = history.questions.length > 0;
  const label = waiting ? t('data.import.answerFirst') : t('data.import.confirm', { count });
  const leftOut = () => Object.keys(kept).flatMap((kind) => (kept[kind] ? effects[kind] : []));
  const footer = (
    <>
      {progress?.secondsLeft !== undefined && <ReadingProgress name={name} progress={progress} />}
      <Button label={label} busy={busy} disabled={waiting || count === 0} onPress={() => confirm(leftOut())} />
    </>
  );
  return (
    <Screen
      leave="close"
      overline={name}
      title={t('data.import.preview')}
      action={<Button small kind="quiet" label={t('data.import.chooseAnother')} onPress={cancel} />}
      footer={footer}
    >
      <Text variant="soft">{t('data.import.nothingSaved')}</Text>
      <Questions asked={asked} answers={answers} onAnswer={answer} />
      {count === 0 && !waiting && (
        <Notice
          tone="caution"
          text={t(history.columns.length > 0 ? 'data.import.nothingFound' : 'history.errors.unused_table')}
        />
      )}
      {Object.keys(kept).map((kind) => (
        <Effects
          key={kind}
          kind={kind}
          effects={effects[kind]}
          isKept={kept[kind]}
          onKeep={(on) => setKept({ ...kept, [kind]: on })}
        />
      ))}
      <FoundMetrics days={history.days} makers={history.makers} />
      <UnreadFiles unread={history.unread} />
      <Columns columns={history.columns} onAnswer={answer} />
      <Skipped skipped={history.skipped} skippedCount={history.skippedCount} />
    </Screen>
  );
}
