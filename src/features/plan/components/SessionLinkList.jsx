import { filterSessionsByWeek, getWeekStart } from '@bowball/domain';
import { useSelector } from 'react-redux';
import { AppText, ListCard, ListRow, Section } from '#shared/components';
import { selectDistanceUnit } from '#shared/state';
import { formatDay } from '#shared/utils';
import { selectUnplannedSessions } from '../selectors.js';
import { describeResult } from '../utils/planFormat.js';

/** Offers this week's unplanned sessions of the same type as the result of `plannedSession`. */
export function SessionLinkList({ plannedSession, today, onSave }) {
  const distanceUnit = useSelector(selectDistanceUnit);
  const unplannedSessions = useSelector((state) => selectUnplannedSessions(state, today));
  const sessions = filterSessionsByWeek(unplannedSessions, getWeekStart(plannedSession.date)).filter(
    (session) => session.type === plannedSession.type,
  );
  if (sessions.length === 0) return null;

  return (
    <Section title="Already logged it?">
      <ListCard>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            title={describeResult(session, distanceUnit)}
            subtitle={formatDay(session.localDate, today)}
            trailing={<AppText variant="label">Link</AppText>}
            onPress={() => onSave({ ...session, plannedSessionId: plannedSession.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
