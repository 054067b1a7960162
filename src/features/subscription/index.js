export { SubscriptionCard } from './components/SubscriptionCard.jsx';
export { TrialEndedNotice } from './components/TrialEndedNotice.jsx';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh.js';
export { useTier } from './hooks/useTier.js';
export { PaywallScreen } from './screens/PaywallScreen.jsx';
