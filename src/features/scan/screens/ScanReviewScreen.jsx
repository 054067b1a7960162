import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionForm } from '#features/sessions';
import { Banner } from '#shared/components';
import { useToday } from '#shared/hooks';
import { useServices } from '#shared/services';
import { spacing } from '#shared/theme';
import { MissingRowsBanner } from '../components/review/MissingRowsBanner.jsx';
import { PhotoRow } from '../components/review/PhotoRow.jsx';
import { ReviewStatus } from '../components/review/ReviewStatus.jsx';
import { createScanDraft, describeDateProblem } from '../utils/scanDraft.js';

const TITLE = 'Log Session';

/** Route params: `scan` (`{ scanId, imageRefs, result }`), and the `draft` that the scan was started with. */
export function ScanReviewScreen({ navigation, route }) {
  const { scan, draft } = route.params;
  const { scanId, imageRefs } = scan;
  const { mediaStore } = useServices();

  const deletePhotos = useEffectEvent(() => imageRefs.forEach((imageRef) => mediaStore.delete(imageRef)));
  useEffect(() => () => deletePhotos(), []);

  if (scan.result.status !== 'parsed') {
    return (
      <UnreadableScanForm
        scan={scan}
        draft={draft}
        onScanAgain={() => navigation.replace('Scan', { draft })}
      />
    );
  }
  const addPage = () => navigation.navigate('Scan', { draft, previousScan: { scanId, imageRefs } });
  return <ParsedScanForm scan={scan} baseDraft={draft} onAddPage={addPage} />;
}

function ParsedScanForm({ scan, baseDraft, onAddPage }) {
  const today = useToday();
  const { draft, uncertainFields } = createScanDraft(scan, { baseDraft, today });
  const header = (
    <View style={styles.header}>
      <PhotoRow imageRefs={scan.imageRefs} />
      <ReviewStatus
        uncertainFields={uncertainFields}
        dateProblem={describeDateProblem(scan.result.parsed.date, today)}
      />
      <MissingRowsBanner scan={scan} onAddPage={onAddPage} />
    </View>
  );
  return <SessionForm title={TITLE} draft={draft} uncertainFields={uncertainFields} header={header} />;
}

function UnreadableScanForm({ scan, draft, onScanAgain }) {
  const header = (
    <View style={styles.header}>
      <Banner
        tone="warning"
        title="Couldn't read the screen"
        message="Enter the result below, or try a sharp photo of the whole screen."
        actionLabel="Scan again"
        onAction={onScanAgain}
      />
      <PhotoRow imageRefs={scan.imageRefs} />
    </View>
  );
  return <SessionForm title={TITLE} draft={draft} header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
