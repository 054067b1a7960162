import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '#shared/components';
import { useStartScan } from '../hooks/useStartScan.js';
import { selectPendingScan } from '../scanThunks.js';

/** Points to a scan that was still pending when the app last closed. */
export function UnsavedScanBanner() {
  const startScan = useStartScan();
  const scanId = useSelector((state) => selectPendingScan(state)?.scanId);
  // A scan that starts after this has mounted is on screen already.
  const [initialScanId] = useState(scanId);
  if (!scanId || scanId !== initialScanId) return null;

  return (
    <Banner
      title="Your last scan wasn't saved"
      message="If the photo was read, its result is waiting."
      actionLabel="Check scan"
      onAction={() => startScan()}
    />
  );
}
