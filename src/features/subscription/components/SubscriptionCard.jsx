import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { Banner, ListCard, ListRow } from '#shared/components';
import { colors } from '#shared/theme';
import { usePurchase } from '../hooks/usePurchase.js';
import { useSubscriptionText } from '../hooks/useSubscriptionText.js';
import { useTier } from '../hooks/useTier.js';

export function SubscriptionCard() {
  const navigation = useNavigation();
  const tier = useTier();
  const { title, message } = useSubscriptionText();
  const { restore, notice } = usePurchase();
  return (
    <>
      <ListCard>
        <ListRow icon="info" title={title} subtitle={message} />
        {tier !== 'pro' && (
          <ListRow icon="target" title="Upgrade to Pro" onPress={() => navigation.navigate('Paywall')} />
        )}
        <ListRow
          icon="repeat"
          title="Restore purchases"
          aria-busy={restore.isRunning}
          trailing={restore.isRunning && <ActivityIndicator aria-hidden color={colors.text} />}
          onPress={restore.run}
        />
      </ListCard>
      {notice && <Banner {...notice} />}
    </>
  );
}
