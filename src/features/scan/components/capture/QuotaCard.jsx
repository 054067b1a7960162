import { FREE_SCANS_PER_WEEK, toLocalDate } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, EmptyState } from '#shared/components';
import { selectAccount } from '#shared/state';
import { formatDate } from '#shared/utils';

export function QuotaCard() {
  const navigation = useNavigation();
  const { scanQuota } = useSelector(selectAccount);
  const resetDay = formatDate(toLocalDate(scanQuota.resetsAt), 'EEEE d MMM');
  return (
    <EmptyState
      icon="lock"
      title="No scans left this week"
      message={`You get ${FREE_SCANS_PER_WEEK} more free scans on ${resetDay}. With Pro, you can scan every session.`}
    >
      <Button label="Upgrade to Pro" onPress={() => navigation.navigate('Paywall')} />
    </EmptyState>
  );
}
