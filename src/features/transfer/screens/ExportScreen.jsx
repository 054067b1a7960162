import { isTombstone } from '@bowball/domain';
import { useSelector } from 'react-redux';
import { StackScreen } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectIsLogPartial, selectRecordsById } from '#shared/state';
import { ExportCard } from '../components/ExportCard.jsx';
import { describeRecordCounts, filterSessions } from '../utils/describeRecords.js';
import { formatBackup } from '../utils/formats/backup.js';
import { formatSessionsCsv } from '../utils/formats/sessionsCsv.js';
import { PartialLogScreen } from './PartialLogScreen.jsx';

export function ExportScreen() {
  const today = useToday();
  const records = Object.values(useSelector(selectRecordsById)).filter((record) => !isTombstone(record));
  const sessions = filterSessions(records);
  const isLogPartial = useSelector(selectIsLogPartial);
  if (isLogPartial) return <PartialLogScreen title="Export" />;

  async function createSpreadsheet() {
    return {
      name: `bowball-sessions-${today}.csv`,
      mimeType: 'text/csv',
      text: await formatSessionsCsv(sessions),
    };
  }

  async function createBackup() {
    const text = await formatBackup(records, { exportedOn: today });
    return { name: `bowball-backup-${today}.json`, mimeType: 'application/json', text };
  }

  return (
    <StackScreen title="Export">
      <ExportCard
        title="Spreadsheet"
        format="CSV"
        description="One row for each session, for your coach or for Excel, Numbers and Google Sheets."
        contents={describeRecordCounts(sessions) || 'Log a session first'}
        actionLabel="Share spreadsheet"
        isDisabled={sessions.length === 0}
        createFile={createSpreadsheet}
      />
      <ExportCard
        title="Full backup"
        format="JSON"
        description="Your whole log and settings in one file. Import it to restore everything except a subscription."
        contents={describeRecordCounts(records) || 'Only your settings so far'}
        actionLabel="Share backup"
        createFile={createBackup}
      />
    </StackScreen>
  );
}
