import { useTranslation } from 'react-i18next';
import { Blank, Button, Card, Meter, Notice, Row, Rows, Screen, Text } from '../../../shared/components/index.js';
import { colors } from '../../../shared/theme/index.js';
import { Columns } from '../components/Columns.js';
import { EarlierImports } from '../components/EarlierImports.js';
import { FoundMetrics } from '../components/FoundMetrics.js';
import { OwnExport } from '../components/OwnExport.js';
import { Questions } from '../components/Questions.js';
import { Skipped } from '../components/Skipped.js';
import { useImport } from '../hooks/useImport.js';

function Choose({ failure, choose, cancel }) {
  const { t } = useTranslation();
  return (
    <Screen
      leave="close"
      title={t('data.import.title')}
      footer={<Button icon="file" label={t('data.import.choose')} onPress={choose} />}
    >
      {failure && (
        <Notice
          tone="bad"
          text={t([`history.errors.${failure.code}`, 'history.errors.unreadable'], { replace: failure.params })}
        />
      )}
      <Text variant="soft">{t('data.import.intro')}</Text>
      <Rows>
        <Row icon="restingHr" accent={colors.bad} title={t('data.import.appleTitle')} detail={t('data.import.apple')} />
        <Row icon="file" accent={colors.brand} title={t('data.import.csvTitle')} detail={t('data.import.csv')} />
      </Rows>
      <EarlierImports onUndone={cancel} />
    </Screen>
  );
}

function Reading({ file, progress, cancel }) {
  const { t } = useTranslation();
  const label = t('data.import.reading', { name: file.name });
  return (
    <Screen
      leave="close"
      title={t('data.import.title')}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={cancel} />}
    >
      <Card>
        <Text variant="strong">{label}</Text>
        <Meter share={progress} label={label} />
      </Card>
    </Screen>
  );
}

function Preview({ file, history, asked, answers, busy, answer, confirm, cancel }) {
  const { t } = useTranslation();
  const count = Object.keys(history.days).length;
  const waiting = history.questions.length > 0;
  const label = waiting ? t('data.import.answerFirst') : t('data.import.confirm', { count });
  return (
    <Screen
      leave="close"
      overline={file.name}
      title={t('data.import.preview')}
      action={<Button small kind="quiet" label={t('data.import.chooseAnother')} onPress={cancel} />}
      footer={<Button label={label} busy={busy} disabled={waiting || count === 0} onPress={confirm} />}
    >
      <Text variant="soft">{t('data.import.nothingSaved')}</Text>
      <Questions asked={asked} answers={answers} onAnswer={answer} />
      {count === 0 && !waiting && <Notice tone="caution" text={t('data.import.nothingFound')} />}
      <FoundMetrics days={history.days} />
      <Columns columns={history.columns} onAnswer={answer} />
      <Skipped skipped={history.skipped} skippedCount={history.skippedCount} />
    </Screen>
  );
}

function Done({ count, cancel, navigation }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('data.import.startExperiment')} onPress={() => navigation.popTo('NewExperiment')} />
      <Button kind="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen leave="close" title={t('data.import.title')} footer={footer}>
      <Blank
        icon="check"
        title={count > 0 ? t('data.import.done', { count }) : t('data.import.nothingNew')}
        text={t(count > 0 ? 'data.import.doneText' : 'data.import.nothingNewText')}
      />
      <EarlierImports onUndone={cancel} />
    </Screen>
  );
}

const STEPS = { choose: Choose, reading: Reading, preview: Preview, done: Done, ownExport: OwnExport };

export function ImportScreen({ navigation }) {
  const state = useImport();
  const Step = STEPS[state.step];
  return <Step {...state} navigation={navigation} />;
}
