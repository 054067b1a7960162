import { useDispatch, useSelector } from 'react-redux';
import { IconButton, ListCard, ListRow } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectSyncStatus, syncNow } from '#shared/state';
import { describeSyncStatus } from '../utils/syncMessages.js';
import { RefusedRecordRow } from './RefusedRecordRow.jsx';

const MAX_LISTED_REFUSALS = 10;

export function SyncStatusCard() {
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const { title, lastSynced, waiting } = describeSyncStatus(syncStatus, useToday());

  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={lastSynced}
        control={<IconButton icon="repeat" label="Sync now" onPress={() => dispatch(syncNow())} />}
      />
      {waiting && <ListRow icon="clock" title={waiting} />}
      {syncStatus.refusals.slice(0, MAX_LISTED_REFUSALS).map((refusal) => (
        <RefusedRecordRow key={refusal.record.id} {...refusal} />
      ))}
    </ListCard>
  );
}
