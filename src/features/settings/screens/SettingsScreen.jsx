import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { AccountActions, AccountCard, SyncStatusCard } from '#features/account';
import { RemindersSection } from '#features/reminders';
import { SubscriptionCard } from '#features/subscription';
import { TransferSection } from '#features/transfer';
import { Section, StackScreen } from '#shared/components';
import { requestSync } from '#shared/state';
import { UnitsSection } from '../components/UnitsSection.jsx';

export function SettingsScreen() {
  const dispatch = useDispatch();
  // An edit here saves the whole profile, so first fetch what another phone has changed in it.
  useEffect(() => {
    dispatch(requestSync());
  }, [dispatch]);

  return (
    <StackScreen title="Settings">
      <AccountCard />
      <Section title="Subscription">
        <SubscriptionCard />
      </Section>
      <RemindersSection />
      <UnitsSection />
      <TransferSection />
      <Section title="Sync">
        <SyncStatusCard />
      </Section>
      <AccountActions />
    </StackScreen>
  );
}
