import { useNavigation } from '@react-navigation/native';
import { Banner, Button, EmptyState, StackScreen } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useUndoImport } from '../hooks/useUndoImport.js';
import { describeDateRange, describeRecordCounts } from '../utils/describeRecords.js';
import { FoundBestsSection } from './FoundBestsSection.jsx';

export function DoneStep({ pastImport, onUndone }) {
  const navigation = useNavigation();
  const undo = useUndoImport(pastImport, onUndone);
  const { records, replacedSettings } = pastImport;
  const lines = [
    describeRecordCounts(records),
    describeDateRange(records),
    replacedSettings.length > 0 && 'Settings restored',
  ];
  const footer = (
    <>
      {undo.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
      <Button label="See your progress" onPress={() => navigation.popTo('Tabs', { screen: 'Progress' })} />
      <Button label="Undo import" variant="plain" isCompact isLoading={undo.isRunning} onPress={undo.run} />
    </>
  );
  return (
    <StackScreen title="Import" footer={footer}>
      <EmptyState icon="check" title="Added to your log" message={lines.filter(Boolean).join('\n')} />
      <FoundBestsSection records={records} />
    </StackScreen>
  );
}
