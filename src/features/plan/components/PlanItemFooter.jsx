import { createDraftFromPlan } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStartScan } from '#features/scan';
import { Button } from '#shared/components';
import { layout } from '#shared/theme';

/** The main actions on a plan item. `onNavigate()` runs before each one opens another screen. */
export function PlanItemFooter({ item, today, onNavigate }) {
  const navigation = useNavigation();
  const startScan = useStartScan();
  const { plannedSession, loggedSession } = item;

  function openResult() {
    onNavigate();
    navigation.navigate('Result', { sessionId: loggedSession.id });
  }

  function logByHand() {
    // A session cannot be logged in the future, so one done early is dated today.
    const localDate = plannedSession.date < today ? plannedSession.date : today;
    onNavigate();
    navigation.navigate('LogSession', { draft: { ...createDraftFromPlan(plannedSession), localDate } });
  }

  function logByScan() {
    onNavigate();
    startScan({ plannedSessionId: plannedSession.id, rpe: plannedSession.plannedRpe });
  }

  if (loggedSession) return <Button label="View result" onPress={openResult} />;
  return (
    <View style={layout.wrap}>
      <Button label="Log this" onPress={logByHand} style={styles.button} />
      {plannedSession.type === 'erg' && (
        <Button label="Scan" icon="camera" variant="secondary" onPress={logByScan} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
