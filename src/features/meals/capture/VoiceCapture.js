import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Meter, Notice, Text, Touch } from '#src/shared/components/index.js';
import { accents, colors, corners, layout, tinted } from '#src/shared/theme/index.js';
import { useCapture } from './useCapture.js';
import { useRecorder } from './useRecorder.js';

const ACCENT = accents.calories;

export function VoiceCapture({ onCapture, maxSeconds }) {
  const { t } = useTranslation();
  const { allowed, seconds, ...recorder } = useRecorder();
  const { capture, busy, failure } = useCapture(onCapture);
  const [tooShort, setTooShort] = useState(false);
  const isRecording = seconds !== null;
  const disabled = !allowed || busy;

  function start() {
    setTooShort(false);
    recorder.start();
  }
  function finish() {
    if (!recorder.isStarted()) return;
    capture(async () => {
      const base64 = await recorder.stop();
      setTooShort(!base64);
      return base64;
    });
  }
  useEffect(() => {
    if (seconds >= maxSeconds) finish();
  });

  if (allowed === false) return <Notice tone="caution" text={t('meals.voice.noMicrophone')} />;
  return (
    <>
      {failure && <Notice tone="bad" text={failure} />}
      {tooShort && <Notice tone="bad" text={t('meals.voice.tooShort')} />}
      <Text variant="soft">{t('meals.voice.hint')}</Text>
      <Touch
        label={t('meals.voice.hold')}
        disabled={disabled}
        onPressIn={start}
        onPressOut={finish}
        // With a handler for it, a long press opens no context menu in a browser.
        onLongPress={() => {}}
        pressRetentionOffset={120}
        style={[layout.centre, styles.microphone, isRecording && styles.live]}
      >
        <Icon name="microphone" size={48} color={isRecording ? colors.ground : ACCENT} />
      </Touch>
      <Text variant="strong" centred>
        {isRecording ? t('meals.voice.progress', { seconds, max: maxSeconds }) : t('meals.voice.hold')}
      </Text>
      <Meter share={seconds / maxSeconds} accent={ACCENT} />
      <Button
        kind="secondary"
        icon={isRecording ? 'stop' : 'play'}
        label={t(isRecording ? 'meals.voice.stop' : 'meals.voice.start')}
        disabled={disabled}
        onPress={isRecording ? finish : start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  microphone: {
    ...tinted(ACCENT),
    alignSelf: 'center',
    width: 128,
    height: 128,
    borderRadius: corners.round,
    borderWidth: 1,
    userSelect: 'none',
  },
  live: { backgroundColor: ACCENT },
});
