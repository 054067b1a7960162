import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, Figure, ProgressBar, Tag } from '#shared/components';
import { useToday } from '#shared/hooks';
import { selectDistanceUnit } from '#shared/state';
import { colors, layout } from '#shared/theme';
import {
  describeGoal,
  describeGoalStatus,
  formatGoalValue,
  formatGoalValueParts,
  hasCustomTitle,
} from '../utils/goalFormat.js';

export function GoalCard({ goal, progress, hasMainTag }) {
  const navigation = useNavigation();
  const today = useToday();
  const distanceUnit = useSelector(selectDistanceUnit);
  const { startValue, currentValue, fraction, achievedOn } = progress;
  const description = describeGoal(goal, distanceUnit);
  const unchangedLabel = achievedOn ? 'your best' : 'starting point';
  const accentColor = achievedOn ? colors.personalBest : undefined;

  return (
    <Card testID="goal-card" onPress={() => navigation.navigate('GoalEdit', { goalId: goal.id })}>
      <View style={layout.columns}>
        <View style={layout.fill}>
          <AppText variant="strong" numberOfLines={2}>
            {hasCustomTitle(goal) ? goal.title : description}
          </AppText>
          {hasCustomTitle(goal) && <AppText variant="footnote">{description}</AppText>}
        </View>
        {hasMainTag && <Tag label="Main" />}
      </View>
      {currentValue !== null && (
        <View style={[layout.wrap, styles.figures]}>
          <Figure {...formatGoalValueParts(goal, currentValue, distanceUnit)} variant="largeFigure" />
          {goal.kind !== 'weeklyVolume' && (
            <AppText variant="footnote">
              {startValue === currentValue
                ? unchangedLabel
                : `from ${formatGoalValue(goal, startValue, distanceUnit)}`}
            </AppText>
          )}
        </View>
      )}
      <ProgressBar fraction={fraction} label="Goal progress" color={accentColor} />
      <AppText variant="footnote" color={accentColor}>
        {describeGoalStatus(goal, progress, { today, distanceUnit })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'baseline' },
});
