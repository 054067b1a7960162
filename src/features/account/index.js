export { AccountActions } from './components/AccountActions.jsx';
export { AccountCard } from './components/AccountCard.jsx';
export { StorageProblemBanner } from './components/StorageProblemBanner.jsx';
export { SyncStatusCard } from './components/SyncStatusCard.jsx';
export { OnboardingScreen } from './screens/OnboardingScreen.jsx';
export { ProfileEditScreen } from './screens/ProfileEditScreen.jsx';
export { RestoringScreen } from './screens/RestoringScreen.jsx';
export { SignInScreen } from './screens/SignInScreen.jsx';
