import { AccountActions, AccountCard, SyncStatusCard } from '#features/account';
import { RemindersSection } from '#features/reminders';
import { SubscriptionCard } from '#features/subscription';
import { TransferSection } from '#features/transfer';
import { Section, StackScreen } from '#shared/components';
import { UnitsSection } from '../components/UnitsSection.jsx';

export function SettingsScreen() {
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
