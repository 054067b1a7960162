import { formatDuration, formatShortDuration, getIntervalWork, isRowingType } from '@bowball/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ListCard } from '#shared/components';
import { colors, spacing } from '#shared/theme';
import { formatDistanceValue, joinDetails } from '#shared/utils';

const EMPTY_CELL = '–';
// The columns cannot wrap, so they follow the system text size only as far as a phone's width allows.
const MAX_FONT_SCALE = 1.2;

function listColumns(type, distanceUnit) {
  const workColumns = [
    { field: 'durationSec', heading: 'Time', flex: 8, format: formatDuration },
    {
      field: 'distanceM',
      heading: distanceUnit,
      flex: 6.5,
      format: (metres) => formatDistanceValue(metres, distanceUnit),
    },
  ];
  const rowingColumns = [
    { field: 'splitSec', heading: 'Split', flex: 7.5, format: formatDuration },
    { field: 'rateSpm', heading: 'Spm', flex: 5, format: String },
  ];
  return isRowingType(type) ? [...workColumns, ...rowingColumns] : workColumns;
}

export function IntervalTable({ session, distanceUnit }) {
  const rows = session.intervals.map((interval) => ({ ...interval, ...getIntervalWork(interval) }));
  const columns = listColumns(session.type, distanceUnit).filter(({ field }) =>
    rows.some((row) => row[field]),
  );

  function renderCells(variant, rowNumber, getText) {
    const textProps = { variant, maxFontSizeMultiplier: MAX_FONT_SCALE };
    return (
      <View style={styles.cells}>
        <AppText {...textProps} color={colors.captionText} style={styles.rowNumber}>
          {rowNumber}
        </AppText>
        {columns.map((column) => (
          <AppText key={column.field} {...textProps} style={[styles.cell, { flex: column.flex }]}>
            {getText(column)}
          </AppText>
        ))}
      </View>
    );
  }

  function renderRow(figures, index) {
    const { restSec, heartRateBpm } = figures;
    const details = joinDetails(
      heartRateBpm && `${heartRateBpm} bpm`,
      restSec && `${formatShortDuration(restSec)} rest`,
    );
    return (
      <View key={index} accessible testID="interval-row" style={styles.row}>
        {renderCells('tinyFigure', index + 1, ({ field, format }) =>
          figures[field] ? format(figures[field]) : EMPTY_CELL,
        )}
        {details ? (
          <AppText variant="chartLabel" style={styles.cell}>
            {details}
          </AppText>
        ) : null}
      </View>
    );
  }

  return (
    <ListCard>
      <View accessible style={styles.row}>
        {renderCells('caption', '#', (column) => column.heading)}
      </View>
      {rows.map(renderRow)}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm + spacing.xs },
  cells: { flexDirection: 'row' },
  rowNumber: { minWidth: spacing.md },
  cell: { textAlign: 'right' },
});
