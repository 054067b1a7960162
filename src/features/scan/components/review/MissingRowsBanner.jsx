import { LIMITS } from '@bowball/domain';
import { Banner } from '#shared/components';
import { describeMissingRows } from '../../utils/scanDraft.js';

export function MissingRowsBanner({ scan, onAddPage }) {
  const title = describeMissingRows(scan.result);
  if (!title) return null;
  if (scan.imageRefs.length >= LIMITS.pagesPerScan) {
    const message = `A scan can have ${LIMITS.pagesPerScan} photos. Add the other rows by hand, or save without them.`;
    return <Banner title={title} message={message} />;
  }
  return (
    <Banner
      title={title}
      message="The rest are on another page of the monitor. Adding it doesn't use a scan."
      actionLabel="Add next page"
      onAction={onAddPage}
    />
  );
}
