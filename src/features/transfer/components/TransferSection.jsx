import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Section } from '#shared/components';

export function TransferSection() {
  const navigation = useNavigation();
  return (
    <Section title="Your data">
      <ListCard>
        <ListRow
          icon="import"
          title="Import"
          subtitle="Concept2 Logbook, spreadsheet or backup"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="export"
          title="Export"
          subtitle="Spreadsheet or full backup"
          onPress={() => navigation.navigate('Export')}
        />
      </ListCard>
    </Section>
  );
}
