export { SessionForm } from './components/form/SessionForm.jsx';
export { SessionCard } from './components/SessionCard.jsx';
export { HistoryScreen } from './screens/HistoryScreen.jsx';
export { LogSessionScreen } from './screens/LogSessionScreen.jsx';
export { ResultScreen } from './screens/ResultScreen.jsx';
export { ShareCardScreen } from './screens/ShareCardScreen.jsx';
