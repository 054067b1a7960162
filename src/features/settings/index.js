export { SettingsScreen } from './screens/SettingsScreen.jsx';
