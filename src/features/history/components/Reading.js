import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { Button, Card, Meter, Screen, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';

const SECONDS_STEP = 5;

/** How far a read has come. A phone that locks stops the read, so the screen stays on while this shows. */
export function ReadingProgress({ name, progress: { share = 0, secondsLeft } = {} }) {
  const { t } = useTranslation();
  const format = useFormat();
  // A browser may refuse to stay awake, and then has nothing to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t('data.import.reading', { name });
  const seconds = Math.ceil(secondsLeft / SECONDS_STEP) * SECONDS_STEP;
  const time = seconds < 60 ? t('data.import.seconds', { seconds }) : format.duration(Math.round(seconds / 60));
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <Meter share={share} label={label} />
      <Text variant="caption">{seconds > 0 ? t('data.import.timeLeft', { time }) : t('data.import.stayHere')}</Text>
    </Card>
  );
}

export function Reading({ name, progress, cancel }) {
  const { t } = useTranslation();
  return (
    <Screen
      leave="close"
      title={t('data.import.title')}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={cancel} />}
    >
      <ReadingProgress name={name} progress={progress} />
    </Screen>
  );
}
