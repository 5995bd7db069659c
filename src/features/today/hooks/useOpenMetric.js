import { useNavigation } from '@react-navigation/native';
import { INTAKE_RANGES } from '#src/core/records/limits.js';

const SCREENS = { sleep: 'Sleep', calories: 'MealLog' };

/** `openMetric(metric)` opens a metric's entry or detail. */
export function useOpenMetric() {
  const navigation = useNavigation();
  return (metric) =>
    metric in SCREENS
      ? navigation.navigate(SCREENS[metric])
      : navigation.navigate(metric in INTAKE_RANGES ? 'Intake' : 'Metric', { metric });
}
