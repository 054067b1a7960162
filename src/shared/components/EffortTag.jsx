import { getEffortBand } from '@bowball/domain';
import { EFFORT_LABELS } from '#shared/copy';
import { effortColors } from '#shared/theme';
import { Tag } from './Tag.jsx';

export function EffortTag({ rpe }) {
  const band = getEffortBand(rpe);
  return <Tag label={EFFORT_LABELS[band]} color={effortColors[band]} />;
}
