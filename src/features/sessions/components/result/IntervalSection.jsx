import { Section } from '#shared/components';
import { IntervalTable } from './IntervalTable.jsx';
import { PaceChartCard } from './PaceChartCard.jsx';

export function IntervalSection({ session, distanceUnit }) {
  const rowName = session.structure === 'splits' ? 'Split' : 'Interval';
  return (
    <Section title={`${rowName}s`}>
      {session.avgSplitSec !== null && <PaceChartCard session={session} rowName={rowName} />}
      <IntervalTable session={session} distanceUnit={distanceUnit} />
    </Section>
  );
}
