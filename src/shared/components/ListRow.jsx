import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes, spacing } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

/** `trailing` is content inside the pressable area; `control` is a separate control beside it. */
export function ListRow({ icon, title, subtitle, color, trailing, control, ...containerProps }) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <View style={layout.row}>
      <Container style={[layout.row, layout.fill, styles.content]} {...containerProps}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={color ?? colors.supportingText} />
          </View>
        )}
        <View style={layout.fill}>
          <AppText color={color}>{title}</AppText>
          {subtitle ? <AppText variant="footnote">{subtitle}</AppText> : null}
        </View>
        {trailing}
        {isPressable && !control && <Icon name="forward" size={sizes.smallIcon} color={colors.captionText} />}
      </Container>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.mainButton, paddingVertical: spacing.sm + spacing.xs },
  icon: { marginRight: spacing.xs },
});
