import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AddButton } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectGoalSummaries } from '../selectors.js';
import { GoalCard } from './GoalCard.jsx';

export function MainGoalCard() {
  const navigation = useNavigation();
  const today = useToday();
  const summaries = useSelector((state) => selectGoalSummaries(state, today));
  const mainSummary = summaries.find((summary) => summary.isMain);

  if (mainSummary) return <GoalCard goal={mainSummary.goal} progress={mainSummary.progress} />;
  if (summaries.length > 0) {
    return (
      <AddButton icon="goal" label="Choose a main goal" onPress={() => navigation.navigate('Progress')} />
    );
  }
  return <AddButton label="Set a main goal" onPress={() => navigation.navigate('GoalEdit')} />;
}
