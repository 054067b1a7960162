import { formatNumber } from '@bowball/domain';
import { View } from 'react-native';
import { FigureTiles, ListCard, ListRow } from '#shared/components';
import { layout } from '#shared/theme';
import { formatCount, joinDetails } from '#shared/utils';
import { describeDateRange, describeRecordCounts, filterSessions } from '../utils/describeRecords.js';

export function PreviewSummary({ files, records, duplicateCount }) {
  const sessions = filterSessions(records);
  const readFiles = files.filter((file) => !file.error);
  const fileLabel = `From ${readFiles.length === 1 ? readFiles[0].name : formatCount(readFiles.length, 'file')}`;
  const otherRecordCounts = describeRecordCounts(records.filter((record) => record.recordType !== 'session'));
  const figures = [
    { label: 'New sessions', value: formatNumber(sessions.length) },
    { label: 'Duplicates', value: formatNumber(duplicateCount) },
  ];
  const [skippedCount, warningCount] = ['skipped', 'warnings'].map((key) =>
    files.reduce((total, file) => total + file[key].length, 0),
  );
  const problemCounts = joinDetails(
    skippedCount > 0 && `${formatCount(skippedCount, 'row')} skipped`,
    warningCount > 0 && `${formatCount(warningCount, 'row')} to check`,
  );

  return (
    <View style={layout.stack}>
      <FigureTiles figures={figures} />
      <ListCard>
        <ListRow
          icon="calendar"
          title={describeDateRange(sessions) || 'No new sessions'}
          subtitle={fileLabel}
        />
        {otherRecordCounts ? (
          <ListRow icon="goal" title="Also in this backup" subtitle={otherRecordCounts} />
        ) : null}
        {duplicateCount > 0 && (
          <ListRow
            icon="copy"
            title="Duplicates are left out"
            subtitle="What is already in your log stays as it is."
          />
        )}
        {problemCounts ? (
          <ListRow icon="alert" title={problemCounts} subtitle="The reasons are listed below." />
        ) : null}
        {sessions.some((session) => session.isRpeEstimated) && (
          <ListRow
            icon="info"
            title="Effort is estimated"
            subtitle="From your pace against your best at the time. You can change it in any session."
          />
        )}
      </ListCard>
    </View>
  );
}
