import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing, surfaces } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';

/** `children` are the actions that the user can take next. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={[surfaces.disc, styles.disc]}>
        <Icon name={icon} />
      </View>
      <AppText role="heading" variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="supporting" style={layout.centeredText}>
          {message}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
  disc: { backgroundColor: colors.selected },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
