import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, DateTimeField } from '#shared/components';
import { useToday } from '#shared/hooks';

/** An optional date. A date picker cannot be cleared, so a button removes the value. */
export function DeadlineField({ name }) {
  const today = useToday();
  const { field } = useController({ name });
  return (
    <View>
      <DateTimeField
        name={name}
        label="Deadline"
        hint={field.value ? null : 'Optional'}
        mode="date"
        minimumDate={today}
      />
      {field.value ? (
        <Button label="Remove deadline" variant="plain" isCompact onPress={() => field.onChange(null)} />
      ) : null}
    </View>
  );
}
