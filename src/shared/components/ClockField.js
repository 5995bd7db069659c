import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { localDay, localInstant, localTime } from '#src/core/days.js';
import { useFormat } from '../hooks/useFormat.js';
import { surfaces } from '../theme/index.js';
import { Labelled, fieldBox } from './Field.js';
import { Text } from './Text.js';
import { Touch } from './Touch.js';

/** The system's picker. `mode` is 'date' (values are YYYY-MM-DD, within `min` and `max`) or 'time' (HH:MM). */
export function ClockField({ mode, label, value, onChange, min, max, ...frame }) {
  const format = useFormat();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? localInstant(value) : localInstant(localDay(), value),
    minimumDate: isDate && min ? localInstant(min, '00:00') : undefined,
    maximumDate: isDate && max ? localInstant(max, '23:59') : undefined,
    onValueChange: (_, picked) => onChange(isDate ? localDay(picked) : localTime(picked)),
  };
  const shown = isDate ? format.day(value, 'long') : format.time(picker.value);
  return (
    <Labelled label={label} {...frame}>
      {Platform.OS === 'android' ? (
        <Touch
          label={`${label}, ${shown}`}
          style={[surfaces.well, fieldBox]}
          onPress={() => DateTimePickerAndroid.open(picker)}
        >
          <Text>{shown}</Text>
        </Touch>
      ) : (
        <View style={[surfaces.well, fieldBox]}>
          <DateTimePicker
            {...picker}
            accessibilityLabel={label}
            locale={format.locale}
            themeVariant="dark"
            display="compact"
          />
        </View>
      )}
    </Labelled>
  );
}
