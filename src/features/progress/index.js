export { GoalFields } from './components/GoalFields.jsx';
export { MainGoalCard } from './components/MainGoalCard.jsx';
export { GoalEditScreen } from './screens/GoalEditScreen.jsx';
export { PieceHistoryScreen } from './screens/PieceHistoryScreen.jsx';
export { ProgressScreen } from './screens/ProgressScreen.jsx';
export { createGoalFormSchema, toGoalFormValues } from './utils/goalForm.js';
