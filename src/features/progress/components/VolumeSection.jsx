import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AppText, BarChart, Card, ChartCard, Section, SegmentedControl } from '#shared/components';
import { SESSION_TYPE_LABELS } from '#shared/copy';
import { useToday } from '#shared/hooks';
import { selectDistanceUnit } from '#shared/state';
import { colors } from '#shared/theme';
import { toOptions } from '#shared/utils';
import { selectGoalSummaries, selectWeeklyVolume, VOLUME_WEEK_COUNT } from '../selectors.js';
import { describeGoal } from '../utils/goalFormat.js';
import { buildVolumeChart } from '../utils/volumeChart.js';

const TYPE_OPTIONS = [{ value: null, label: 'All' }, ...toOptions(SESSION_TYPE_LABELS)];

export function VolumeSection() {
  const today = useToday();
  const [sessionType, setSessionType] = useState(null);
  const weeks = useSelector((state) => selectWeeklyVolume(state, today, sessionType));
  const summaries = useSelector((state) => selectGoalSummaries(state, today));
  // A weekly goal counts every type, so its line would mislead on a filtered chart.
  const goals = sessionType ? [] : summaries.map((summary) => summary.goal);

  return (
    <Section title={`Volume · last ${VOLUME_WEEK_COUNT} weeks`}>
      <SegmentedControl
        label="Session type"
        options={TYPE_OPTIONS}
        value={sessionType}
        onChange={setSessionType}
      />
      {weeks.some((week) => week.sessionCount > 0) ? (
        <>
          <VolumeCard title="Distance per week" volumeUnit="metres" weeks={weeks} goals={goals} />
          <VolumeCard title="Minutes per week" volumeUnit="minutes" weeks={weeks} goals={goals} />
        </>
      ) : (
        <Card>
          <AppText variant="supporting">{`Nothing logged in the last ${VOLUME_WEEK_COUNT} weeks.`}</AppText>
        </Card>
      )}
    </Section>
  );
}

function VolumeCard({ title, volumeUnit, weeks, goals }) {
  const distanceUnit = useSelector(selectDistanceUnit);
  const weeklyGoal = goals.find((goal) => goal.volumeUnit === volumeUnit);
  const { bars, summary, description } = buildVolumeChart(weeks, { volumeUnit, distanceUnit });
  return (
    <ChartCard title={title} summary={summary}>
      <BarChart
        bars={bars.map((bar) => ({ ...bar, color: bar.isCurrent ? colors.text : colors.captionText }))}
        goalValue={weeklyGoal?.targetValue}
        description={`${title}. ${description}`}
      />
      {weeklyGoal && (
        <AppText variant="footnote">{`Goal line: ${describeGoal(weeklyGoal, distanceUnit)}`}</AppText>
      )}
    </ChartCard>
  );
}
