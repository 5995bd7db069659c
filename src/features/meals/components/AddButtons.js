import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VOICE_SECONDS } from '#src/core/meals.js';
import { Button, Sheet, loadLater } from '#src/shared/components/index.js';
import { accents, layout } from '#src/shared/theme/index.js';
import { useAnalyser } from '../hooks/useAnalysis.js';
import { UNSAVED_ID, dayParam, newMeal } from '../newMeal.js';

const { load, later } = loadLater(() => import('../capture/index.js'));
const CAPTURES = { photo: later((module) => module.PhotoCapture), voice: later((module) => module.VoiceCapture) };
const ICONS = { photo: 'camera', voice: 'microphone' };

export const preloadCapture = load;

/** The ways to add a meal to `date`: by hand, and by what the server can `offer` to analyse. */
export function AddButtons({ date, offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const analyser = useAnalyser();
  const [inputType, setInputType] = useState(null);
  const Capture = CAPTURES[inputType];
  const byHand = () => navigation.navigate('Meal', { date: dayParam(date), id: UNSAVED_ID });
  const offered = Object.keys(ICONS).filter((type) => offer[type]);

  async function keep(base64) {
    const meal = newMeal(date, inputType);
    await analyser.add(meal, base64);
    setInputType(null);
    navigation.navigate('Meal', { date, id: meal.id });
  }

  return (
    <>
      {offered.length > 0 && (
        <View style={layout.wrap}>
          {offered.map((type) => (
            <Button
              key={type}
              icon={ICONS[type]}
              label={t(`meals.${type}.open`)}
              style={styles.half}
              accent={accents.calories}
              onPress={() => setInputType(type)}
            />
          ))}
        </View>
      )}
      <Button kind={offer.photo ? 'secondary' : 'primary'} icon="edit" label={t('meals.byHand')} onPress={byHand} />
      {Capture && (
        <Sheet
          title={t(`meals.${inputType}.title`)}
          holdsText={inputType === 'voice'}
          onClose={() => setInputType(null)}
        >
          <Capture onCapture={keep} maxSeconds={VOICE_SECONDS} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 120 } });
