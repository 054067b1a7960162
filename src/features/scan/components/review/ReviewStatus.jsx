import { View } from 'react-native';
import { AppText, Icon } from '#shared/components';
import { colors, layout } from '#shared/theme';
import { formatCount } from '#shared/utils';

export function ReviewStatus({ uncertainFields, dateProblem }) {
  const isClear = uncertainFields.length === 0;
  return (
    <View accessible role="status" style={layout.columns}>
      <Icon name={isClear ? 'check' : 'alert'} color={isClear ? colors.personalBest : colors.warning} />
      <View style={layout.fill}>
        <AppText variant="label">
          {isClear
            ? 'Everything was read clearly'
            : `Check ${formatCount(uncertainFields.length, 'highlighted item')}`}
        </AppText>
        <AppText variant="footnote">{dateProblem ?? 'Nothing is saved until you tap Save.'}</AppText>
      </View>
    </View>
  );
}
