import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, StackScreen, Tag } from '#shared/components';
import { CameraCapture } from '../components/capture/CameraCapture.jsx';
import { FinishedScanBanner } from '../components/capture/FinishedScanBanner.jsx';
import { ProblemCard } from '../components/capture/ProblemCard.jsx';
import { QuotaCard } from '../components/capture/QuotaCard.jsx';
import { ReadingProgress } from '../components/capture/ReadingProgress.jsx';
import { ScanGuide } from '../components/capture/ScanGuide.jsx';
import { SourceButtons } from '../components/capture/SourceButtons.jsx';
import { useFinishedScan } from '../hooks/useFinishedScan.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { usePhotoSources } from '../hooks/usePhotoSources.js';
import { useScanAllowanceLabel, useScansLeft } from '../hooks/useScanAllowance.js';
import { useScanRequest } from '../hooks/useScanRequest.js';
import { SCAN_PROBLEMS } from '../utils/scanProblems.js';

/**
 * Route params, all optional: the `draft` of a planned session, the `previousScan` to add a page to,
 * and a `photo` that was picked before Android restarted the app.
 */
export function ScanScreen({ navigation, route }) {
  const { draft, previousScan, photo } = route.params ?? {};
  const isNextPage = Boolean(previousScan);
  const isOnline = useIsOnline();
  const scansLeft = useScansLeft();
  const allowanceLabel = useScanAllowanceLabel();

  const scanRequest = useScanRequest({
    previousScan,
    // popTo returns to the review that asked for a page, and otherwise replaces this screen.
    onScanned: (scan) => navigation.popTo('ScanReview', { scan, draft }),
  });
  const sources = usePhotoSources({ onPhoto: scanRequest.scanPhoto, onProblem: scanRequest.showProblem });

  // The server may have counted an unanswered request, so its retry takes priority over everything else.
  const isAwaitingRetry = Boolean(SCAN_PROBLEMS[scanRequest.problem]?.isUnanswered);
  const finishedScan = useFinishedScan(isOnline && !scanRequest.isReading && !isAwaitingRetry);

  const scanRoutePhoto = useEffectEvent(scanRequest.scanPhoto);
  useEffect(() => {
    if (photo) scanRoutePhoto(photo);
  }, [photo]);

  const title = isNextPage ? 'Add page' : 'Scan';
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
    return (
      <StackScreen
        title={title}
        footer={<Button label="Cancel" variant="secondary" onPress={scanRequest.cancelRequest} />}
      >
        <ReadingProgress imageRef={scanRequest.request?.imageRef} />
      </StackScreen>
    );
  }

  const isOverQuota = scansLeft === 0 && !isNextPage && !isAwaitingRetry;
  const problem = isOnline || isAwaitingRetry ? scanRequest.problem : 'offline';
  const footer = (
    <>
      {isOnline && !isOverQuota && !isAwaitingRetry && (
        <SourceButtons
          isPrimary={!SCAN_PROBLEMS[problem]?.action}
          onOpenCamera={sources.openCamera}
          onOpenLibrary={sources.openLibrary}
        />
      )}
      <Button
        label={isNextPage ? 'Back to review' : 'Enter by hand'}
        variant="plain"
        isCompact
        onPress={isNextPage ? navigation.goBack : () => navigation.replace('LogSession', { draft })}
      />
    </>
  );

  return (
    <StackScreen title={title} headerRight={!isNextPage && <Tag label={allowanceLabel} />} footer={footer}>
      {finishedScan && <FinishedScanBanner scan={finishedScan} onReview={scanRequest.completeScan} />}
      <View aria-live="polite" style={styles.content}>
        {isOverQuota && <QuotaCard />}
        {!isOverQuota && problem && <ProblemCard problem={problem} onRetry={scanRequest.retryRequest} />}
        {!isOverQuota && !problem && <ScanGuide isNextPage={isNextPage} />}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
