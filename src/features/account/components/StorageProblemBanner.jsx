import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAsyncAction } from '#shared/hooks';
import { saveLocalValue, selectLocalValue, selectSyncStatus, syncNow } from '#shared/state';
import { formatCount } from '#shared/utils';

const ACKNOWLEDGED_COUNT_NAME = 'acknowledgedDamagedCount';

/** Reports a failed write or damaged stored values. Renders nothing when there is neither. */
export function StorageProblemBanner() {
  const dispatch = useDispatch();
  const { hasStorageFailure, damagedCount } = useSelector(selectSyncStatus);
  const acknowledgedCount = useSelector((state) => selectLocalValue(state, ACKNOWLEDGED_COUNT_NAME)) ?? 0;
  const acknowledgeAction = useAsyncAction(() =>
    dispatch(saveLocalValue(ACKNOWLEDGED_COUNT_NAME, damagedCount)),
  );

  if (hasStorageFailure) {
    return (
      <Banner
        tone="error"
        message={SAVE_FAILED_MESSAGE}
        actionLabel="Try again"
        onAction={() => dispatch(syncNow())}
      />
    );
  }
  if (damagedCount <= acknowledgedCount) return null;
  return (
    <Banner
      tone="warning"
      title={`${formatCount(damagedCount - acknowledgedCount, 'damaged entry', 'damaged entries')} set aside`}
      message="The rest of your log is fine, and the next sync brings back anything that had synced. Check your latest sessions."
      actionLabel="Dismiss"
      onAction={acknowledgeAction.run}
    />
  );
}
