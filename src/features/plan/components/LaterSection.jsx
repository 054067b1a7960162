import { useSelector } from 'react-redux';
import { Section } from '#shared/components';
import { formatDay } from '#shared/utils';
import { selectLaterPlanItems } from '../selectors.js';
import { PlanItemCard } from './PlanItemCard.jsx';

/** Sessions planned beyond the weeks shown, such as a race, which would otherwise be unreachable. */
export function LaterSection({ today }) {
  const items = useSelector((state) => selectLaterPlanItems(state, today));
  if (items.length === 0) return null;

  return (
    <Section title="Later">
      {items.map((item) => (
        <PlanItemCard
          key={item.plannedSession.id}
          item={item}
          dateLabel={formatDay(item.plannedSession.date, today)}
        />
      ))}
    </Section>
  );
}
