import { toLocalDate, toLocalTime } from '@bowball/domain';
import { useSelector } from 'react-redux';
import { Button, ListCard, ListRow, Section } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useToday } from '#shared/hooks';
import { colors } from '#shared/theme';
import { formatDay } from '#shared/utils';
import { useUndoImport } from '../hooks/useUndoImport.js';
import { selectPastImports } from '../importState.js';
import { describeRecordCounts } from '../utils/describeRecords.js';

export function PastImportsSection() {
  const pastImports = useSelector(selectPastImports);
  if (pastImports.length === 0) return null;
  return (
    <Section title="Earlier imports">
      <ListCard>
        {pastImports.map((pastImport) => (
          <PastImportRow key={pastImport.importedAt} pastImport={pastImport} />
        ))}
      </ListCard>
    </Section>
  );
}

function PastImportRow({ pastImport }) {
  const today = useToday();
  const undo = useUndoImport(pastImport);
  const { importedAt, records } = pastImport;
  const importTime = `${formatDay(toLocalDate(importedAt), today)} at ${toLocalTime(importedAt)}`;
  const title = describeRecordCounts(records);
  return (
    <ListRow
      title={title}
      subtitle={undo.error ? SAVE_FAILED_MESSAGE : importTime}
      color={undo.error ? colors.error : undefined}
      trailing={
        <Button
          label="Undo"
          aria-label={`Undo import of ${title}`}
          variant="secondary"
          isCompact
          isLoading={undo.isRunning}
          onPress={undo.run}
        />
      }
    />
  );
}
