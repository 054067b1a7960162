import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, spacing, surfaces } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** A single choice among a few short `{ value, label }` options. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={[surfaces.field, styles.track]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            haptic="select"
            onPress={() => onChange(option.value)}
            style={[layout.centered, styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? colors.text : colors.supportingText}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, backgroundColor: colors.card },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderColor: 'transparent',
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.strongOutline },
});
