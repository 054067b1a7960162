import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '#shared/theme';
import { AppText } from '../AppText.jsx';
import { Touchable } from '../Touchable.jsx';

/** A captioned group of cards, with an optional text action beside the caption. */
export function Section({ title, actionLabel, onAction, children }) {
  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <AppText role="heading" variant="caption" style={layout.fill}>
          {title}
        </AppText>
        {onAction && (
          <Touchable onPress={onAction} style={styles.action}>
            <AppText variant="label">{actionLabel}</AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the surrounding gaps instead of making the caption row taller.
  action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.sm },
});
