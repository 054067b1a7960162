import { isTombstone } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '#shared/components';
import { colors } from '#shared/theme';
import { formatDate, joinDetails } from '#shared/utils';

const EDITORS_BY_RECORD_TYPE = {
  profile: { label: 'Profile', routeName: 'ProfileEdit' },
  session: { label: 'Session', routeName: 'LogSession', idParam: 'sessionId' },
  plannedSession: { label: 'Planned session', routeName: 'PlannedSessionEdit', idParam: 'plannedSessionId' },
  goal: { label: 'Goal', routeName: 'GoalEdit', idParam: 'goalId' },
  reminder: { label: 'Reminder', routeName: 'ReminderEdit', idParam: 'reminderId' },
  dismissedNotice: { label: 'Dismissed notice' },
};

/** A record that the server refused, with the reason. Pressing it opens the record's form. */
export function RefusedRecordRow({ record, reason }) {
  const navigation = useNavigation();
  const { label, routeName, idParam } = EDITORS_BY_RECORD_TYPE[record.recordType];
  const openEditor = () => navigation.navigate(routeName, idParam && { [idParam]: record.id });

  return (
    <ListRow
      icon="alert"
      color={colors.warning}
      title={joinDetails(label, describeRecord(record))}
      subtitle={`Refused: ${reason}`}
      onPress={isTombstone(record) || !routeName ? undefined : openEditor}
    />
  );
}

function describeRecord(record) {
  if (isTombstone(record)) return 'deleted';
  return record.localDate ? formatDate(record.localDate) : (record.title ?? record.time);
}
