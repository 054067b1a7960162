import { LIMITS } from '@bowball/domain';
import { Banner } from '#shared/components';
import { describeMissingRows } from '../../utils/scanDraft.js';

const NEXT_PAGE_MESSAGE = "The rest are on another page of the monitor. Adding it doesn't use a scan.";
const NO_NEW_ROWS_MESSAGE =
  'That photo added no new rows. Scroll the monitor to the missing ones and try again.';

export function MissingRowsBanner({ scan, previousScan, onAddPage }) {
  const title = describeMissingRows(scan.result);
  if (!title) return null;
  if (scan.imageRefs.length >= LIMITS.pagesPerScan) {
    const message = `A scan can have ${LIMITS.pagesPerScan} photos. Add the other rows by hand, or save without them.`;
    return <Banner title={title} message={message} />;
  }
  const hasNoNewRows = previousScan?.result.parsed.intervals.length === scan.result.parsed.intervals.length;
  return (
    <Banner
      tone={hasNoNewRows ? 'warning' : 'info'}
      title={title}
      message={hasNoNewRows ? NO_NEW_ROWS_MESSAGE : NEXT_PAGE_MESSAGE}
      actionLabel="Add next page"
      onAction={onAddPage}
    />
  );
}
