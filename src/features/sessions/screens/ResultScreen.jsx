import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  DeleteRecordButton,
  IconButton,
  Section,
  StackScreen,
} from '#shared/components';
import { selectDistanceUnit, selectRecordById } from '#shared/state';
import { layout } from '#shared/theme';
import { ComparisonCard } from '../components/result/ComparisonCard.jsx';
import { IntervalSection } from '../components/result/IntervalSection.jsx';
import { NextTargetSection } from '../components/result/NextTargetSection.jsx';
import { ResultFigures } from '../components/result/ResultFigures.jsx';
import { ResultHeading } from '../components/result/ResultHeading.jsx';
import { createRepeatDraft } from '../utils/workout.js';
import { MissingSessionScreen } from './MissingSessionScreen.jsx';

const DELETE_PROMPT = {
  title: 'Delete this session?',
  message: 'It is removed from all your phones, and your bests and plan are updated.',
};

export function ResultScreen({ navigation, route }) {
  const { sessionId, isNew } = route.params;
  const session = useSelector((state) => selectRecordById(state, sessionId));
  const distanceUnit = useSelector(selectDistanceUnit);
  if (!session) return <MissingSessionScreen title="Result" />;

  const footer = (
    <View style={layout.row}>
      <Button
        label="Repeat"
        icon="repeat"
        variant="secondary"
        onPress={() => navigation.navigate('LogSession', { draft: createRepeatDraft(session) })}
        style={layout.fill}
      />
      <Button
        label="Share"
        icon="share"
        onPress={() => navigation.navigate('ShareCard', { sessionId })}
        style={layout.fill}
      />
    </View>
  );

  return (
    <StackScreen
      title="Result"
      headerRight={
        <IconButton
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('LogSession', { sessionId })}
        />
      }
      footer={footer}
    >
      <ResultHeading session={session} distanceUnit={distanceUnit} isNew={isNew} />
      <ResultFigures session={session} distanceUnit={distanceUnit} />
      {session.intervals.length > 0 && <IntervalSection session={session} distanceUnit={distanceUnit} />}
      {session.avgSplitSec !== null && <ComparisonCard session={session} distanceUnit={distanceUnit} />}
      {session.type === 'erg' && <NextTargetSection session={session} />}
      {session.notes ? (
        <Section title="Notes">
          <Card>
            <AppText selectable>{session.notes}</AppText>
          </Card>
        </Section>
      ) : null}
      <DeleteRecordButton
        recordId={sessionId}
        label="Delete session"
        prompt={DELETE_PROMPT}
        onDeleted={navigation.goBack}
      />
    </StackScreen>
  );
}
