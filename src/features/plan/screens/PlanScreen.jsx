import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { IconButton, TabScreen } from '#shared/components';
import { useToday } from '#shared/hooks';
import { LaterSection } from '../components/LaterSection.jsx';
import { WeeklyLoadCard } from '../components/WeeklyLoadCard.jsx';
import { WeekSection } from '../components/WeekSection.jsx';
import { selectPlanWeeks } from '../selectors.js';

export function PlanScreen({ navigation }) {
  const today = useToday();
  const weeks = useSelector((state) => selectPlanWeeks(state, today));
  // The later weeks start off screen, so they render after the tab has opened.
  const renderedWeekCount = useDeferredValue(weeks.length, 1);

  return (
    <TabScreen
      title="Plan"
      headerRight={
        <IconButton
          icon="plus"
          label="Plan a session"
          onPress={() => navigation.navigate('PlannedSessionEdit')}
        />
      }
    >
      <WeeklyLoadCard weeks={weeks} />
      {weeks.slice(0, renderedWeekCount).map((week) => (
        <WeekSection key={week.weekStart} week={week} today={today} />
      ))}
      <LaterSection today={today} />
    </TabScreen>
  );
}
