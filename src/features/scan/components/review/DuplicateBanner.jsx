import { useSelector } from 'react-redux';
import { Banner } from '#shared/components';
import { selectSessions } from '#shared/state';
import { formatDate } from '#shared/utils';
import { findRepeatedSession } from '../../utils/scanDraft.js';

export function DuplicateBanner({ draft, uncertainFields }) {
  const session = findRepeatedSession({ draft, uncertainFields }, useSelector(selectSessions));
  if (!session) return null;
  return (
    <Banner
      tone="warning"
      title="Already in your log"
      message={`Your session on ${formatDate(session.localDate)} has the same time and distance. Saving adds a second one.`}
    />
  );
}
