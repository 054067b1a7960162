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
    onNavigate();
    navigation.navigate('LogSession', { draft: createDraftFromPlan(plannedSession, today) });
  }

  function logByScan() {
    onNavigate();
    startScan(createDraftFromPlan(plannedSession, today));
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
