import { formatDistance, formatDuration } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ListCard, ListRow, Section } from '#shared/components';
import { selectSessions } from '#shared/state';
import { formatDate } from '#shared/utils';
import { describeDifference } from '../../utils/comparison.js';
import { findPreviousAttempt } from '../../utils/workout.js';

export function ComparisonCard({ session, distanceUnit }) {
  const navigation = useNavigation();
  const sessions = useSelector(selectSessions);
  const previous = useMemo(() => findPreviousAttempt(session, sessions), [session, sessions]);
  if (!previous) return null;

  const result = `${formatDistance(previous.distanceM, distanceUnit)} in ${formatDuration(previous.durationSec)}`;
  return (
    <Section title="Against last time">
      <ListCard>
        <ListRow
          icon="chart"
          title={describeDifference(session, previous, distanceUnit)}
          subtitle={`${result} on ${formatDate(previous.localDate)}`}
          onPress={() => navigation.push('Result', { sessionId: previous.id })}
        />
      </ListCard>
    </Section>
  );
}
