import { StyleSheet } from 'react-native';
import { colors } from '#shared/theme';
import { AppText } from './AppText.jsx';

/** A monospace value with a smaller, dimmer unit. */
export function Figure({ value, unit, variant = 'figure', ...textProps }) {
  return (
    <AppText variant={variant} {...textProps}>
      {value}
      {unit ? (
        <AppText variant="chartLabel" color={colors.supportingText} style={styles.unit}>
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
