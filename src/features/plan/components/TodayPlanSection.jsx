import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListCard, ListRow, Section } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectTodayPlanItems } from '../selectors.js';
import { PlanItemCard } from './PlanItemCard.jsx';

export function TodayPlanSection() {
  const navigation = useNavigation();
  const today = useToday();
  const items = useSelector((state) => selectTodayPlanItems(state, today));

  return (
    <Section title="Today">
      {items.map((item) => (
        <PlanItemCard key={item.plannedSession.id} item={item} today={today} />
      ))}
      {items.length === 0 && (
        <ListCard>
          <ListRow
            icon="calendar"
            title="Rest day / nothing planned"
            subtitle="Plan a session"
            onPress={() => navigation.navigate('PlannedSessionEdit')}
          />
        </ListCard>
      )}
    </Section>
  );
}
