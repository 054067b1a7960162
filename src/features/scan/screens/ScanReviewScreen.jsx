import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '#shared/components';
import { useToday } from '#shared/hooks';
import { useServices } from '#shared/services';
import { DuplicateBanner } from '../components/review/DuplicateBanner.jsx';
import { MissingRowsBanner } from '../components/review/MissingRowsBanner.jsx';
import { ReviewForm } from '../components/review/ReviewForm.jsx';
import { ReviewStatus } from '../components/review/ReviewStatus.jsx';
import { clearPendingScan } from '../scanThunks.js';
import { createScanDraft, describeDateProblem } from '../utils/scanDraft.js';

/**
 * Route params: `scan` (`{ scanId, imageRefs, result }`), the `draft` that the scan was started with,
 * and the `previousScan` if a page has just been added to it.
 */
export function ScanReviewScreen({ navigation, route }) {
  const { scan, draft, previousScan } = route.params;
  const { scanId, imageRefs, result } = scan;
  const dispatch = useDispatch();
  const { mediaStore } = useServices();
  const today = useToday();

  const releaseScan = useEffectEvent(() => {
    imageRefs.forEach((imageRef) => mediaStore.delete(imageRef));
    dispatch(clearPendingScan(scanId));
  });
  useEffect(() => () => releaseScan(), []);

  if (result.status !== 'parsed') {
    return (
      <ReviewForm imageRefs={imageRefs} draft={draft}>
        <Banner
          tone="warning"
          title="Couldn't read the screen"
          message="Enter the result below, or try a sharp photo of the whole screen."
          actionLabel="Scan again"
          onAction={() => navigation.replace('Scan', { draft })}
        />
      </ReviewForm>
    );
  }

  const { draft: scanDraft, uncertainFields } = createScanDraft(scan, { baseDraft: draft, today });
  const addPage = () => navigation.navigate('Scan', { draft, previousScan: scan });
  return (
    <ReviewForm imageRefs={imageRefs} draft={scanDraft} uncertainFields={uncertainFields}>
      <ReviewStatus
        uncertainFields={uncertainFields}
        dateProblem={describeDateProblem(result.parsed.date, today)}
      />
      <DuplicateBanner draft={scanDraft} uncertainFields={uncertainFields} />
      <MissingRowsBanner scan={scan} previousScan={previousScan} onAddPage={addPage} />
    </ReviewForm>
  );
}
