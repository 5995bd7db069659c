import { View } from 'react-native';
import { Text } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { DayEntry } from '#src/shared/outcomes/DayEntry.js';
import { layout } from '#src/shared/theme/index.js';
import { dayTitle } from './experimentText.js';

/** Asks for the night that a verdict waits for. */
export function LastNight({ assessment: { experiment, design } }) {
  const wording = useWording();
  const metric = experiment.data.targetMetric;
  const date = design.lastValueDate;
  return (
    <>
      <View style={layout.tight}>
        <Text variant="strong" level={2}>
          {wording.t('results.lastNight.title')}
        </Text>
        <Text variant="soft">{wording.t('results.lastNight.text')}</Text>
      </View>
      <DayEntry metric={metric} date={date} label={dayTitle(wording, metric, { date })} />
    </>
  );
}
