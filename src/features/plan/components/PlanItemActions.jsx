import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '#shared/components';
import { layout } from '#shared/theme';

/** The secondary actions on a plan item. `onSave(record)` stores a changed record. */
export function PlanItemActions({ item, onMove, onSave, onNavigate }) {
  const navigation = useNavigation();
  const { plannedSession, loggedSession, status } = item;

  function openEditor() {
    onNavigate();
    navigation.navigate('PlannedSessionEdit', { plannedSessionId: plannedSession.id });
  }

  return (
    <View style={layout.wrap}>
      <ActionButton label="Edit" onPress={openEditor} />
      {status !== 'done' && <ActionButton label="Move" onPress={onMove} />}
      {status === 'planned' && (
        <ActionButton label="Skip" onPress={() => onSave({ ...plannedSession, status: 'skipped' })} />
      )}
      {status === 'skipped' && (
        <ActionButton label="Undo skip" onPress={() => onSave({ ...plannedSession, status: 'planned' })} />
      )}
      {status === 'done' && (
        <ActionButton
          label="Unlink result"
          onPress={() => onSave({ ...loggedSession, plannedSessionId: null })}
        />
      )}
    </View>
  );
}

function ActionButton(buttonProps) {
  return <Button variant="secondary" isCompact style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
