import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Button, EmptyState, IconButton, TabScreen } from '#shared/components';
import { useToday } from '#shared/hooks';
import { DatedItemsSection } from '../components/DatedItemsSection.jsx';
import { WeeklyLoadCard } from '../components/WeeklyLoadCard.jsx';
import { WeekSection } from '../components/WeekSection.jsx';
import { selectLaterPlanItems, selectOverduePlanItems, selectPlanWeeks } from '../selectors.js';
import { hasLoad } from '../utils/loadChart.js';

export function PlanScreen({ navigation }) {
  const today = useToday();
  const weeks = useSelector((state) => selectPlanWeeks(state, today));
  const overdueItems = useSelector((state) => selectOverduePlanItems(state, today));
  const laterItems = useSelector((state) => selectLaterPlanItems(state, today));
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
      <DatedItemsSection title="Left from last week" items={overdueItems} today={today} />
      {deferredWeeks.map((week) => (
        <WeekSection key={week.weekStart} week={week} today={today} />
      ))}
      <DatedItemsSection title="Later" items={laterItems} today={today} />
    </TabScreen>
  );
}
