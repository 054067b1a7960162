export { TargetCard } from './components/TargetCard.jsx';
export { TargetSplitsCard } from './components/TargetSplitsCard.jsx';
export { TargetSummary } from './components/TargetSummary.jsx';
