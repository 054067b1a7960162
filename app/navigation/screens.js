import { OnboardingScreen, ProfileEditScreen, RestoringScreen, SignInScreen } from '#features/account';
import { PlannedSessionEditScreen } from '#features/plan';
import { GoalEditScreen, PieceHistoryScreen } from '#features/progress';
import { ReminderEditScreen } from '#features/reminders';
import { ScanReviewScreen, ScanScreen } from '#features/scan';
import { HistoryScreen, LogSessionScreen, ResultScreen, ShareCardScreen } from '#features/sessions';
import { SettingsScreen } from '#features/settings';
import { PaywallScreen } from '#features/subscription';
import { ExportScreen, ImportScreen } from '#features/transfer';
import { TabNavigator } from './TabNavigator.jsx';

/** Route names for each app status. Each value is a getter, so a screen's code loads on its first visit. */
export const SCREENS_BY_APP_STATUS = {
  signedOut: { SignIn: () => SignInScreen },
  restoring: { Restoring: () => RestoringScreen },
  onboarding: { Onboarding: () => OnboardingScreen },
  ready: {
    Tabs: () => TabNavigator,
    LogSession: () => LogSessionScreen,
    Result: () => ResultScreen,
    ShareCard: () => ShareCardScreen,
    History: () => HistoryScreen,
    Scan: () => ScanScreen,
    ScanReview: () => ScanReviewScreen,
    PlannedSessionEdit: () => PlannedSessionEditScreen,
    GoalEdit: () => GoalEditScreen,
    PieceHistory: () => PieceHistoryScreen,
    Settings: () => SettingsScreen,
    ProfileEdit: () => ProfileEditScreen,
    ReminderEdit: () => ReminderEditScreen,
    Paywall: () => PaywallScreen,
    Import: () => ImportScreen,
    Export: () => ExportScreen,
  },
};
