import { memo, useState } from 'react';
import { View } from 'react-native';
import { Section } from '#shared/components';
import { formatWeek } from '#shared/utils';
import { CopyWeekSheet } from './CopyWeekSheet.jsx';
import { DailyLoadCard } from './DailyLoadCard.jsx';
import { DayRow } from './DayRow.jsx';

export const WeekSection = memo(function WeekSection({ week, today }) {
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  return (
    <View testID="plan-week">
      <Section
        title={formatWeek(week.weekStart, today)}
        actionLabel="Copy from…"
        onAction={() => setIsCopySheetOpen(true)}
      >
        <DailyLoadCard week={week} today={today} />
        {week.days.map((day) => (
          <DayRow key={day.date} day={day} today={today} />
        ))}
      </Section>
      {isCopySheetOpen && (
        <CopyWeekSheet
          destinationWeekStart={week.weekStart}
          today={today}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </View>
  );
});
