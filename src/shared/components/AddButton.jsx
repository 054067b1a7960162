import { StyleSheet } from 'react-native';
import { colors, sizes } from '#shared/theme';
import { Button } from './Button.jsx';

/** A dashed row that adds an item to the list above it. */
export function AddButton(buttonProps) {
  return <Button icon="plus" variant="plain" isCompact style={styles.dashed} {...buttonProps} />;
}

const styles = StyleSheet.create({
  dashed: { minHeight: sizes.field, borderColor: colors.strongOutline, borderStyle: 'dashed' },
});
