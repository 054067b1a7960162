import { addWeeks, getWeekStart, listWeekDates } from '@bowball/domain';
import { AppText, ChipGroup, Section } from '#shared/components';
import { formatDate, formatWeek } from '#shared/utils';

/** Moves a planned session to a day of its own week or the next with one tap. */
export function MoveDatePicker({ plannedSession, today, onSave }) {
  const firstWeekStart = getWeekStart(plannedSession.date);
  return (
    <>
      {[firstWeekStart, addWeeks(firstWeekStart, 1)].map((weekStart) => (
        <Section key={weekStart} title={formatWeek(weekStart, today)}>
          <ChipGroup
            label={formatWeek(weekStart, today)}
            options={listWeekDates(weekStart).map((date) => ({
              value: date,
              label: date === today ? 'Today' : formatDate(date, 'EEE d'),
            }))}
            value={plannedSession.date}
            onChange={(date) => onSave({ ...plannedSession, date, status: 'planned' })}
          />
        </Section>
      ))}
      <AppText variant="footnote">For any other date, edit the session.</AppText>
    </>
  );
}
