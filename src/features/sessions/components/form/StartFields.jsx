import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '#shared/components';
import { useToday } from '#shared/hooks';
import { layout } from '#shared/theme';

export function StartFields({ getFieldProps }) {
  const today = useToday();
  return (
    <View style={[layout.wrap, layout.columns]}>
      <DateTimeField
        {...getFieldProps('localDate')}
        label="Date"
        mode="date"
        maximumDate={today}
        style={styles.field}
      />
      <DateTimeField name="localTime" label="Started at" mode="time" style={styles.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 150, flexGrow: 1 },
});
