import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Banner, Button } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { selectDistanceUnit } from '#shared/state';
import { colors, layout, spacing } from '#shared/theme';
import { usePlanSave } from '../hooks/usePlanSave.js';
import { describeResult } from '../utils/planFormat.js';

/** Offers the unplanned `session` as the result of `plannedSession`. */
export function SessionLinkOffer({ session, plannedSession }) {
  const distanceUnit = useSelector(selectDistanceUnit);
  const saving = usePlanSave();
  const linkSession = () => saving.run([{ ...session, plannedSessionId: plannedSession.id }]);

  return (
    <View style={[layout.stack, styles.offer]}>
      <View style={layout.row}>
        <View accessible style={layout.fill}>
          <AppText variant="footnote">You logged</AppText>
          <AppText variant="label">{describeResult(session, distanceUnit)}</AppText>
        </View>
        <Button label="Mark done" variant="secondary" isCompact onPress={linkSession} />
      </View>
      {saving.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
});
