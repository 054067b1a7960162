import { addWeeks, copyPlannedWeek, getWeekStart } from '@bowball/domain';
import { useSelector } from 'react-redux';
import { AppText, Banner, ListCard, ListRow, Sheet } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { selectPlannedSessions } from '#shared/state';
import { formatCount, formatWeek, formatWeekRange } from '#shared/utils';
import { usePlanSave } from '../hooks/usePlanSave.js';

// Weeks from the destination, most likely first. Four back repeats the previous training block.
const SOURCE_WEEK_OFFSETS = [-1, -2, -3, -4, 1, 2, 3];

export function CopyWeekSheet({ destinationWeekStart, today, onClose }) {
  const plannedSessions = useSelector(selectPlannedSessions);
  const saving = usePlanSave(onClose);
  const plannedWeekStarts = new Set(plannedSessions.map(({ date }) => getWeekStart(date)));
  const nearbyWeekStarts = SOURCE_WEEK_OFFSETS.map((offset) => addWeeks(destinationWeekStart, offset));
  const sourceWeekStarts = nearbyWeekStarts.filter((weekStart) => plannedWeekStarts.has(weekStart));

  function renderSourceWeek(sourceWeekStart) {
    const copies = copyPlannedWeek(plannedSessions, { sourceWeekStart, destinationWeekStart });
    return (
      <ListRow
        key={sourceWeekStart}
        icon="copy"
        title={formatWeek(sourceWeekStart, today)}
        subtitle={copies.length > 0 ? `Adds ${formatCount(copies.length, 'session')}` : 'Nothing new to add'}
        onPress={copies.length > 0 ? () => saving.run(copies) : undefined}
      />
    );
  }

  return (
    <Sheet
      title={`Copy into ${formatWeekRange(destinationWeekStart, today)}`}
      footer={saving.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
      onClose={onClose}
    >
      {sourceWeekStarts.length > 0 ? (
        <ListCard>{sourceWeekStarts.map(renderSourceWeek)}</ListCard>
      ) : (
        <AppText variant="supporting">Plan another week first, then copy its sessions here.</AppText>
      )}
    </Sheet>
  );
}
