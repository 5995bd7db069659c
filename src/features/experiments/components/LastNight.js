import { View } from 'react-native';
import { Text } from '../../../shared/components/index.js';
import { DayEntry } from '../../../shared/outcomes/DayEntry.js';
import { layout } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';
import { dayTitle } from './dayWords.js';

/** Asks for the night that a verdict waits for. */
export function LastNight({ assessment: { experiment, design } }) {
  const words = useWords();
  const metric = experiment.data.targetMetric;
  const date = design.lastValueDate;
  return (
    <>
      <View style={layout.tight}>
        <Text variant="strong" level={2}>
          {words.t('results.lastNight.title')}
        </Text>
        <Text variant="soft">{words.t('results.lastNight.text')}</Text>
      </View>
      <DayEntry metric={metric} date={date} label={dayTitle(words, metric, { date })} />
    </>
  );
}
