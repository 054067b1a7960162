import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Button, EmptyState, TabScreen } from '#shared/components';
import { selectSessions } from '#shared/state';
import { BestsSection } from '../components/BestsSection.jsx';
import { GoalsSection } from '../components/GoalsSection.jsx';
import { VolumeSection } from '../components/VolumeSection.jsx';

export function ProgressScreen({ navigation }) {
  const hasSessions = useSelector((state) => selectSessions(state).length > 0);
  // The table of bests starts off screen, so it renders after the tab has opened.
  const isAfterFirstRender = useDeferredValue(true, false);

  return (
    <TabScreen title="Progress">
      {!hasSessions && (
        <EmptyState
          icon="chart"
          title="Log sessions to see progress."
          message="Your bests and weekly volume will appear here."
        >
          <Button label="Log a session" isCompact onPress={() => navigation.navigate('LogSession')} />
          <Button
            label="Import a logbook"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      )}
      <GoalsSection />
      {hasSessions && <VolumeSection />}
      {hasSessions && isAfterFirstRender && <BestsSection />}
    </TabScreen>
  );
}
