import { toInstant, toLocalDate, toLocalTime } from '@bowball/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText, Touchable } from '#shared/components';
import { colors, sizes, spacing } from '#shared/theme';
import { formatDate } from '#shared/utils';
import { DateTimeSheet } from './DateTimeSheet.jsx';

const MONDAY = 1;
// No time zone changes its offset on this date, so every "HH:mm" exists on it.
const TIME_REFERENCE_DATE = '2024-01-15';

function toDate(localDate, localTime) {
  return new Date(toInstant(localDate, localTime));
}

// The iOS picker shows the nearest allowed date, but reports no change when it does.
function clampDate(localDate, minimumDate, maximumDate) {
  if (minimumDate && localDate < minimumDate) return minimumDate;
  return maximumDate && localDate > maximumDate ? maximumDate : localDate;
}

const MODES = {
  date: { toPickerDate: (value) => toDate(value, '12:00'), toValue: toLocalDate, formatValue: formatDate },
  time: {
    toPickerDate: (value) => toDate(TIME_REFERENCE_DATE, value),
    toValue: toLocalTime,
    formatValue: String,
  },
};

/** Shows a "YYYY-MM-DD" date or an "HH:mm" time, and opens the platform's picker when pressed. */
export function DateTimeInput({ mode, value, onChange, label, minimumDate, maximumDate }) {
  const [sheetOptions, setSheetOptions] = useState(null);
  const { toPickerDate, toValue, formatValue } = MODES[mode];
  const text = value ? formatValue(value) : 'Not set';

  function selectDate(date) {
    onChange(toValue(date));
  }

  function openPicker() {
    Keyboard.dismiss();
    const options = {
      mode,
      value: value ? toPickerDate(clampDate(value, minimumDate, maximumDate)) : new Date(),
      minimumDate: minimumDate ? toDate(minimumDate, '00:00') : undefined,
      maximumDate: maximumDate ? toDate(maximumDate, '23:59') : undefined,
    };
    if (Platform.OS === 'android') {
      const onValueChange = (_event, date) => selectDate(date);
      DateTimePickerAndroid.open({ ...options, is24Hour: true, firstDayOfWeek: MONDAY, onValueChange });
    } else {
      setSheetOptions(options);
    }
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={text} onPress={openPicker} style={styles.input}>
        <AppText variant="smallFigure" color={value ? colors.text : colors.supportingText}>
          {text}
        </AppText>
      </Touchable>
      {sheetOptions && (
        <DateTimeSheet
          title={label}
          {...sheetOptions}
          onSelect={selectDate}
          onClose={() => setSheetOptions(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.field, justifyContent: 'center', paddingLeft: spacing.md },
});
