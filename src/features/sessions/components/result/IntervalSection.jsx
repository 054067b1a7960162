import { formatShortDuration } from '@bowball/domain';
import { shallowEqual } from 'react-redux';
import { ListCard, ListRow, Section } from '#shared/components';
import { joinDetails } from '#shared/utils';
import { formatWorkout } from '../../utils/workout.js';
import { IntervalTable } from './IntervalTable.jsx';
import { PaceChartCard } from './PaceChartCard.jsx';

// An import or an outline gives the same set length and rest for every row, and no results.
function isBareRepetition([first, ...others]) {
  const hasResult = (first.workSec && first.workM) || first.splitSec;
  return !hasResult && others.every((interval) => shallowEqual(interval, first));
}

export function IntervalSection({ session, distanceUnit }) {
  const { structure, intervals, avgSplitSec } = session;
  if (structure === 'intervals' && isBareRepetition(intervals)) {
    const [{ restSec }] = intervals;
    const title = joinDetails(
      formatWorkout(session, distanceUnit),
      restSec && `${formatShortDuration(restSec)} rest`,
    );
    return (
      <Section title="Intervals">
        <ListCard>
          <ListRow title={title} subtitle="Edit the session to add each interval's result" />
        </ListCard>
      </Section>
    );
  }

  const rowName = structure === 'splits' ? 'Split' : 'Interval';
  return (
    <Section title={`${rowName}s`}>
      {avgSplitSec !== null && <PaceChartCard session={session} rowName={rowName} />}
      <IntervalTable session={session} distanceUnit={distanceUnit} />
    </Section>
  );
}
