import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { AppText, Touchable } from '#shared/components';
import { colors, layout, PROVIDER_MARKS, radii, sizes, spacing } from '#shared/theme';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export function ProviderButton({ provider, isLoading, onPress }) {
  const { viewBox, paths } = PROVIDER_MARKS[provider];
  return (
    <Touchable aria-busy={isLoading} onPress={onPress} style={[layout.row, styles.button]}>
      <View aria-hidden>
        {isLoading ? (
          <ActivityIndicator color={colors.inverseText} />
        ) : (
          <Svg width={sizes.icon} height={sizes.icon} viewBox={viewBox}>
            {paths.map((path) => (
              <Path key={path.fill} {...path} />
            ))}
          </Svg>
        )}
      </View>
      <AppText variant="strong" color={colors.inverseText} style={layout.shrink}>
        {`Sign in with ${PROVIDER_NAMES[provider]}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.mainButton,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
