import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Button, EmptyState, IconButton, TabScreen } from '#shared/components';
import { useToday } from '#shared/hooks';
import { LaterSection } from '../components/LaterSection.jsx';
import { WeeklyLoadCard } from '../components/WeeklyLoadCard.jsx';
import { WeekSection } from '../components/WeekSection.jsx';
import { selectPlanWeeks } from '../selectors.js';
import { hasLoad } from '../utils/loadChart.js';

export function PlanScreen({ navigation }) {
  const today = useToday();
  const weeks = useSelector((state) => selectPlanWeeks(state, today));
  // Deferred, so that the weeks off screen delay neither opening the tab nor a save on another screen.
  const deferredWeeks = useDeferredValue(weeks, weeks.slice(0, 1));
  const openEditor = () => navigation.navigate('PlannedSessionEdit');

  return (
    <TabScreen
      title="Plan"
      headerRight={<IconButton icon="plus" label="Plan a session" onPress={openEditor} />}
    >
      {weeks.some(hasLoad) ? (
        <WeeklyLoadCard weeks={weeks} />
      ) : (
        <EmptyState
          icon="calendar"
          title="Nothing planned"
          message="Plan your sessions to see the training load of each week."
        >
          <Button label="Add a session" isCompact onPress={openEditor} />
        </EmptyState>
      )}
      {deferredWeeks.map((week) => (
        <WeekSection key={week.weekStart} week={week} today={today} />
      ))}
      <LaterSection today={today} />
    </TabScreen>
  );
}
