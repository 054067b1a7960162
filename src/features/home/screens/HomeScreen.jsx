import { useSelector } from 'react-redux';
import { StorageProblemBanner } from '#features/account';
import { TodayPlanSection } from '#features/plan';
import { MainGoalCard } from '#features/progress';
import { UnsavedScanBanner } from '#features/scan';
import { SessionCard } from '#features/sessions';
import { TrialEndedNotice } from '#features/subscription';
import { TargetSplitsCard } from '#features/targets';
import { EmptyState, IconButton, Section, TabScreen } from '#shared/components';
import { selectSessions } from '#shared/state';
import { LogButtons } from '../components/LogButtons.jsx';
import { WeekSummaryCard } from '../components/WeekSummaryCard.jsx';

const RECENT_SESSION_COUNT = 3;

export function HomeScreen({ navigation }) {
  const sessions = useSelector(selectSessions);
  const hasSessions = sessions.length > 0;

  return (
    <TabScreen
      title="Home"
      headerRight={
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      }
    >
      <StorageProblemBanner />
      <TrialEndedNotice />
      <UnsavedScanBanner />
      {hasSessions ? (
        <LogButtons />
      ) : (
        <EmptyState
          icon="erg"
          title="Log your first session"
          message="Photograph the monitor, or type the result in."
        >
          <LogButtons />
        </EmptyState>
      )}
      <TodayPlanSection />
      <Section title="Main goal">
        <MainGoalCard />
      </Section>
      {hasSessions && (
        <Section
          title="Recent sessions"
          actionLabel="History"
          onAction={() => navigation.navigate('History')}
        >
          <WeekSummaryCard sessions={sessions} />
          {sessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
            <SessionCard key={session.id} session={session} />
          ))}
        </Section>
      )}
      <TargetSplitsCard />
    </TabScreen>
  );
}
