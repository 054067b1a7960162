import { REFERENCE_WINDOW_DAYS } from '@bowball/domain';
import { View } from 'react-native';
import { AppText } from '#shared/components';
import { describeReference } from '../utils/targetFormat.js';

/** Names the result that targets come from, or says how to get one. */
export function ReferenceNote({ reference, distanceUnit }) {
  if (reference) return <AppText variant="footnote">{describeReference(reference, distanceUnit)}</AppText>;
  return (
    <View accessible>
      <AppText variant="footnote">Log an erg piece to get targets.</AppText>
      <AppText variant="footnote">{`Only the last ${REFERENCE_WINDOW_DAYS} days count.`}</AppText>
    </View>
  );
}
