import { useEffect, useEffectEvent } from 'react';
import { Button, StackScreen } from '#shared/components';
import { CameraCapture } from '../components/capture/CameraCapture.jsx';
import { FinishedScanBanner } from '../components/capture/FinishedScanBanner.jsx';
import { ReadingProgress } from '../components/capture/ReadingProgress.jsx';
import { ScanStart } from '../components/capture/ScanStart.jsx';
import { useFinishedScan } from '../hooks/useFinishedScan.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { usePhotoSources } from '../hooks/usePhotoSources.js';
import { useScanRequest } from '../hooks/useScanRequest.js';
import { SCAN_PROBLEMS } from '../utils/scanProblems.js';

/**
 * Route params, all optional: the `draft` of a planned session, the `previousScan` to add a page to,
 * and a `photo` that was picked before Android restarted the app.
 */
export function ScanScreen({ navigation, route }) {
  const { draft, previousScan, photo } = route.params ?? {};
  const title = previousScan ? 'Add Page' : 'Scan';
  const isOnline = useIsOnline();

  const scanRequest = useScanRequest({
    previousScan,
    // popTo returns to the review that asked for a page, and otherwise replaces this screen.
    onScanned: (scan) => navigation.popTo('ScanReview', { scan, draft, previousScan }),
  });
  const sources = usePhotoSources({ onPhoto: scanRequest.scanPhoto, onProblem: scanRequest.showProblem });

  // An unanswered request must not be cancelled while the rower can still retry it.
  const isUnanswered = Boolean(SCAN_PROBLEMS[scanRequest.problem]?.isUnanswered);
  const finishedScan = useFinishedScan(isOnline && !previousScan && !scanRequest.isReading && !isUnanswered);

  const scanRoutePhoto = useEffectEvent(scanRequest.scanPhoto);
  useEffect(() => {
    if (photo) scanRoutePhoto(photo);
  }, [photo]);

  if (sources.isCameraOpen) {
    return (
      <CameraCapture
        onPhoto={sources.acceptPhoto}
        onOpenLibrary={sources.openLibrary}
        onClose={sources.closeCamera}
        onFailure={sources.openSystemCamera}
      />
    );
  }
  if (scanRequest.isReading) {
    const cancelButton = <Button label="Cancel" variant="secondary" onPress={scanRequest.cancelRequest} />;
    return (
      <StackScreen title={title} footer={cancelButton}>
        <ReadingProgress imageRef={scanRequest.request?.imageRef} />
      </StackScreen>
    );
  }
  return (
    <ScanStart
      title={title}
      draft={draft}
      isNextPage={Boolean(previousScan)}
      problem={isOnline || isUnanswered ? scanRequest.problem : 'offline'}
      banner={finishedScan && <FinishedScanBanner scan={finishedScan} onReview={scanRequest.completeScan} />}
      sources={sources}
      onRetry={scanRequest.retryRequest}
    />
  );
}
