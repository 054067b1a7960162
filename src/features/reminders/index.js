export { RemindersSection } from './components/RemindersSection.jsx';
export { useLogTonightTap } from './hooks/useLogTonightTap.js';
export { useReminderScheduler } from './hooks/useReminderScheduler.js';
export { ReminderEditScreen } from './screens/ReminderEditScreen.jsx';
