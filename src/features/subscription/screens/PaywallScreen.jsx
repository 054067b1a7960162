import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Banner, Button, ListCard, ListRow, StackScreen, Tag } from '#shared/components';
import { colors, layout } from '#shared/theme';
import { OfferList } from '../components/OfferList.jsx';
import { useOffers } from '../hooks/useOffers.js';
import { usePurchase } from '../hooks/usePurchase.js';
import { useSubscriptionText } from '../hooks/useSubscriptionText.js';
import { useTier } from '../hooks/useTier.js';
import { PERIOD_UNITS } from '../utils/subscriptionText.js';

export function PaywallScreen({ navigation }) {
  const tier = useTier();
  const subscription = useSubscriptionText();
  const { status, offers, reloadOffers } = useOffers();
  const [selectedPeriod, setSelectedPeriod] = useState('yearly');
  const selectedOffer = offers.find(({ period }) => period === selectedPeriod) ?? offers[0];
  const isPro = tier === 'pro';

  return (
    <StackScreen
      title="Bowball Pro"
      footer={
        isPro ? (
          <Button label="Done" onPress={navigation.goBack} />
        ) : (
          <PurchaseActions offer={selectedOffer} />
        )
      }
    >
      <View style={layout.stack}>
        <View style={layout.row}>
          <Tag
            label={subscription.title}
            color={tier === 'free' ? colors.supportingText : colors.personalBest}
          />
        </View>
        <AppText role="heading" variant="largeHeading">
          {isPro ? 'You have Pro' : 'Scan every session'}
        </AppText>
        <AppText variant="supporting">{subscription.message}</AppText>
      </View>
      <ListCard>
        <ListRow icon="camera" title="Unlimited scans" subtitle="Every split, with no typing" />
        <ListRow icon="target" title="Target splits" subtitle="Based on your own results" />
      </ListCard>
      {isPro ? (
        <AppText variant="footnote">
          Change or cancel your plan under Subscriptions in your app store.
        </AppText>
      ) : (
        <OfferList
          status={status}
          offers={offers}
          selectedOffer={selectedOffer}
          onSelect={setSelectedPeriod}
          onReload={reloadOffers}
        />
      )}
    </StackScreen>
  );
}

function PurchaseActions({ offer }) {
  const { purchase, restore, notice } = usePurchase();
  return (
    <>
      {notice && <Banner {...notice} />}
      {offer && (
        <Button
          label="Subscribe"
          detail={`${offer.priceLabel} a ${PERIOD_UNITS[offer.period]}`}
          isLoading={purchase.isRunning}
          isDisabled={restore.isRunning}
          onPress={() => purchase.run(offer.period)}
        />
      )}
      <Button
        label="Restore purchases"
        variant="plain"
        isCompact
        isLoading={restore.isRunning}
        isDisabled={purchase.isRunning}
        onPress={restore.run}
      />
    </>
  );
}
