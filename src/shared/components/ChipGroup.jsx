import { View } from 'react-native';
import { layout } from '#shared/theme';
import { Chip } from './Chip.jsx';

/** A single choice among `{ value, label }` options, wrapped over as many lines as they need. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
