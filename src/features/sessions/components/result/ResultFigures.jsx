import { View } from 'react-native';
import { AppText, Card, Figure, FigureTiles } from '#shared/components';
import { layout } from '#shared/theme';
import { listMainFigures, listSecondaryFigures } from '../../utils/figures.js';

const TILES_PER_ROW = 2;

export function ResultFigures({ session, distanceUnit }) {
  const mainFigures = listMainFigures(session, distanceUnit);
  return (
    <View style={layout.stack}>
      <FigureTiles figures={mainFigures.slice(0, TILES_PER_ROW)} />
      {mainFigures.length > TILES_PER_ROW && <FigureTiles figures={mainFigures.slice(TILES_PER_ROW)} />}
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
