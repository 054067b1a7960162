import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Tag } from '#shared/components';
import { colors, layout, radii, sizes, spacing } from '#shared/theme';
import { joinDetails } from '#shared/utils';
import { PERIOD_LABELS, PERIOD_UNITS } from '../utils/subscriptionText.js';

export function OfferCard({ offer: { period, priceLabel }, savingLabel, isSelected, onSelect }) {
  const unitLabel = `a ${PERIOD_UNITS[period]}`;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(PERIOD_LABELS[period], `${priceLabel} ${unitLabel}`, savingLabel)}
      haptic="select"
      onPress={onSelect}
      style={[layout.row, isSelected && styles.selectedCard]}
    >
      <View style={[layout.centered, styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon name="check" size={sizes.smallIcon} color={colors.inverseText} />}
      </View>
      <View style={[layout.wrap, layout.fill]}>
        <AppText variant="strong">{PERIOD_LABELS[period]}</AppText>
        {savingLabel && <Tag label={savingLabel} color={colors.personalBest} />}
      </View>
      <View style={styles.price}>
        <AppText variant="figure">{priceLabel}</AppText>
        <AppText variant="footnote">{unitLabel}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  selectedCard: { borderColor: colors.text },
  radio: {
    width: spacing.lg,
    height: spacing.lg,
    marginRight: spacing.xs,
    borderColor: colors.captionText,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  selectedRadio: { backgroundColor: colors.text, borderColor: colors.text },
  price: { alignItems: 'flex-end' },
});
