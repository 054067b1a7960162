import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRecordById } from '#shared/state';
import { SessionForm } from '../components/form/SessionForm.jsx';

export function LogSessionScreen({ route }) {
  const { sessionId, draft } = route.params ?? {};
  // A snapshot, so that a sync cannot change or empty the form while it is being edited.
  const [session] = useState(useSelector((state) => selectRecordById(state, sessionId)));
  return <SessionForm title={session ? 'Edit Session' : 'Log Session'} draft={session ?? draft} />;
}
