import { FREE_SCANS_PER_WEEK, TRIAL_NOTICE_ID } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Banner, Button, Card } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAsyncAction } from '#shared/hooks';
import { saveRecord, selectAccount, selectRecordById } from '#shared/state';
import { colors, layout } from '#shared/theme';
import { useTier } from '../hooks/useTier.js';

const DISMISSAL_RECORD = { id: TRIAL_NOTICE_ID, recordType: 'dismissedNotice' };

/** Shown until dismissed. The dismissal syncs, so the rower's other phones do not repeat it. */
export function TrialEndedNotice() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const tier = useTier();
  const hasNeverSubscribed = useSelector((state) => selectAccount(state)?.entitlement === null);
  const isDismissed = useSelector((state) => Boolean(selectRecordById(state, TRIAL_NOTICE_ID)));
  const dismissal = useAsyncAction(() => dispatch(saveRecord(DISMISSAL_RECORD)));
  if (tier !== 'free' || !hasNeverSubscribed || isDismissed) return null;

  function openPaywall() {
    dismissal.run();
    navigation.navigate('Paywall');
  }

  return (
    <Card tintColor={colors.personalBest}>
      <AppText role="heading" variant="strong">
        Your Pro trial has ended
      </AppText>
      <AppText variant="supporting">
        {`You weren't charged. You keep your whole log, with ${FREE_SCANS_PER_WEEK} scans a week.`}
      </AppText>
      {dismissal.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
      <View style={layout.row}>
        <Button label="See Pro" variant="secondary" isCompact onPress={openPaywall} style={layout.fill} />
        <Button label="Got it" variant="secondary" isCompact onPress={dismissal.run} style={layout.fill} />
      </View>
    </Card>
  );
}
