import { FREE_SCANS_PER_WEEK, getTier, MS_PER_DAY, toLocalDate } from '@bowball/domain';
import { formatCount, formatDate } from '#shared/utils';

const MONTHS_PER_YEAR = 12;

export const PERIOD_LABELS = { monthly: 'Monthly', yearly: 'Yearly' };
export const PERIOD_UNITS = { monthly: 'month', yearly: 'year' };

/** The `{ title, message }` that states the subscription of `account` at `now`. */
export function describeSubscription(account, now) {
  const tier = getTier(account, now);
  if (tier === 'pro') {
    const { period, expiresAt } = account.entitlement;
    const endDate = formatDate(toLocalDate(expiresAt));
    return { title: 'Pro', message: `${PERIOD_LABELS[period]} plan, paid until ${endDate}.` };
  }
  if (tier === 'trial') {
    // Rounding to the nearest day keeps a phone clock that is slightly slow from showing an eighth day.
    const daysLeft = Math.max(1, Math.round((account.trialEndsAt - now) / MS_PER_DAY));
    return {
      title: 'Pro trial',
      message: `${formatCount(daysLeft, 'day')} left. There is nothing to cancel.`,
    };
  }
  const ending = account?.entitlement
    ? `Pro ended on ${formatDate(toLocalDate(account.entitlement.expiresAt))}`
    : 'Your trial has ended';
  return { title: 'Free', message: `${ending}. You have ${FREE_SCANS_PER_WEEK} scans a week.` };
}

/** "Save 37%" for a yearly `offer` that costs less than twelve months of the monthly one, otherwise null. */
export function describeSaving(offer, offers) {
  const monthlyOffer = offers.find(({ period }) => period === 'monthly');
  if (offer.period !== 'yearly' || !monthlyOffer) return null;
  const percent = Math.floor(100 * (1 - offer.price / (monthlyOffer.price * MONTHS_PER_YEAR)));
  return percent > 0 ? `Save ${percent}%` : null;
}
