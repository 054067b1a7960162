import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, FieldFrame } from '#shared/components';
import { layout } from '#shared/theme';
import { ALL_WEEKDAYS, getShortWeekdayName, getWeekdayName } from '../utils/weekdays.js';

/** A list of ISO weekdays bound to the form value `name`. */
export function WeekdaysField({ name, label }) {
  const { field, fieldState } = useController({ name });
  const { value: weekdays, onChange } = field;
  const isEveryDay = weekdays.length === ALL_WEEKDAYS.length;

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday].sort());
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={layout.wrap}>
        {ALL_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={getShortWeekdayName(weekday)}
            aria-label={getWeekdayName(weekday)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.option}
          />
        ))}
        <Chip
          role="checkbox"
          label="All"
          aria-label="All days"
          isSelected={isEveryDay}
          onPress={() => onChange(isEveryDay ? [] : ALL_WEEKDAYS)}
          style={styles.option}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Four to a row at every phone width.
  option: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 },
});
