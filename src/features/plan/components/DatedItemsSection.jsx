import { Section } from '#shared/components';
import { formatDay } from '#shared/utils';
import { PlanItemCard } from './PlanItemCard.jsx';

/** Plan items outside the weeks shown, which would otherwise be unreachable. */
export function DatedItemsSection({ title, items, today }) {
  if (items.length === 0) return null;

  return (
    <Section title={title}>
      {items.map((item) => (
        <PlanItemCard
          key={item.plannedSession.id}
          item={item}
          today={today}
          dateLabel={formatDay(item.plannedSession.date, today)}
        />
      ))}
    </Section>
  );
}
