import { Banner } from '#shared/components';

const TITLE = 'Your last scan had finished';

export function FinishedScanBanner({ scan, onReview }) {
  if (scan.result.status !== 'parsed') {
    return <Banner title={TITLE} message="It counts as a scan, but we couldn't read the screen." />;
  }
  return (
    <Banner
      title={TITLE}
      message="It counts as a scan, and its result is ready."
      actionLabel="Review result"
      onAction={() => onReview(scan)}
    />
  );
}
