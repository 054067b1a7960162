import { View } from 'react-native';
import { AppText, Figure } from '#shared/components';

export function TargetFigure({ label, splitText, detail }) {
  return (
    <View accessible>
      <AppText variant="label">{label}</AppText>
      <Figure value={splitText} unit="/500m" variant="largeFigure" />
      <AppText variant="footnote">{detail}</AppText>
    </View>
  );
}
