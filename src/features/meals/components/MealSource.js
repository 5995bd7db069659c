import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Notice } from '#src/shared/components/index.js';
import { corners } from '#src/shared/theme/index.js';
import { useAnalyser } from '../hooks/useAnalysis.js';

function Photo({ id, date }) {
  const { t } = useTranslation();
  const analyser = useAnalyser();
  const [base64, setBase64] = useState();
  useEffect(() => {
    // The meal can be reviewed without its photo.
    analyser.readMedia({ id, data: { date } }).then(setBase64, () => {});
  }, [analyser, id, date]);
  if (!base64) return null;
  const source = { uri: `data:image/jpeg;base64,${base64}` };
  return <Image accessible accessibilityLabel={t('meals.photo.title')} source={source} style={styles.photo} />;
}

/** What the estimate is made from: the photo while this device has it, or the words that were heard. */
export function MealSource({ meal: { id, data } }) {
  const { t } = useTranslation();
  if (data.inputType === 'photo') return <Photo id={id} date={data.date} />;
  return data.transcript ? <Notice icon="microphone" title={t('meals.heard')} text={data.transcript} /> : null;
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 2, borderRadius: corners.card } });
