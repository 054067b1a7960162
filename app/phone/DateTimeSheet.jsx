import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet } from '#shared/components';
import { colors, layout } from '#shared/theme';

/** Presents the iOS picker, which is a plain view with no dialog or buttons of its own. */
export function DateTimeSheet({ title, value, onSelect, onClose, ...pickerProps }) {
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmSelection() {
    onSelect(selectedDate);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={confirmSelection} />}>
      <View style={layout.centered}>
        <DateTimePicker
          {...pickerProps}
          value={selectedDate}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.personalBest}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Sheet>
  );
}
