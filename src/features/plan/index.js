export { TodayPlanSection } from './components/TodayPlanSection.jsx';
export { PlannedSessionEditScreen } from './screens/PlannedSessionEditScreen.jsx';
export { PlanScreen } from './screens/PlanScreen.jsx';
