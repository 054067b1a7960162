import { View } from 'react-native';
import { AppText, Card, Figure, FigureTiles } from '#shared/components';
import { layout } from '#shared/theme';
import { listMainFigures, listSecondaryFigures } from '../../utils/figures.js';

export function ResultFigures({ session, distanceUnit }) {
  return (
    <View style={layout.stack}>
      <FigureTiles figures={listMainFigures(session, distanceUnit)} isGrid />
      <Card>
        {listSecondaryFigures(session, distanceUnit).map(({ label, value, unit }) => (
          <View key={label} accessible style={layout.row}>
            <AppText variant="supporting" style={layout.fill}>
              {label}
            </AppText>
            <Figure value={value} unit={unit} />
          </View>
        ))}
      </Card>
    </View>
  );
}
