import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AddButton, Section } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectGoalSummaries } from '../selectors.js';
import { GoalCard } from './GoalCard.jsx';

export function GoalsSection() {
  const navigation = useNavigation();
  const today = useToday();
  const summaries = useSelector((state) => selectGoalSummaries(state, today));

  return (
    <Section title="Goals">
      {summaries.map(({ goal, progress, isMain }) => (
        <GoalCard key={goal.id} goal={goal} progress={progress} hasMainTag={isMain} />
      ))}
      <AddButton label="Add goal" onPress={() => navigation.navigate('GoalEdit')} />
    </Section>
  );
}
