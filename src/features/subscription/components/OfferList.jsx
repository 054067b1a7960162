import { ActivityIndicator, View } from 'react-native';
import { AppText, Banner } from '#shared/components';
import { colors, layout } from '#shared/theme';
import { describeSaving } from '../utils/subscriptionText.js';
import { OfferCard } from './OfferCard.jsx';

export function OfferList({ status, offers, selectedOffer, onSelect, onReload }) {
  if (status === 'loading') return <ActivityIndicator aria-label="Loading prices" color={colors.text} />;
  if (status === 'failed') {
    return (
      <Banner
        tone="error"
        title="Couldn't load prices"
        message="Check your connection."
        actionLabel="Try again"
        onAction={onReload}
      />
    );
  }
  if (offers.length === 0) {
    return (
      <Banner title="Purchases are not available" message="Pro can't be bought in this version of Bowball." />
    );
  }

  return (
    <View role="radiogroup" aria-label="Billing period" style={layout.stack}>
      {offers.map((offer) => (
        <OfferCard
          key={offer.period}
          offer={offer}
          savingLabel={describeSaving(offer, offers)}
          isSelected={offer === selectedOffer}
          onSelect={() => onSelect(offer.period)}
        />
      ))}
      <AppText variant="footnote" style={layout.centeredText}>
        Renews until you cancel it in your app store. Logging by hand is always free.
      </AppText>
    </View>
  );
}
