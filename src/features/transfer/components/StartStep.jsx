import { AppText, Button, ListCard, ListRow, Section, StackScreen } from '#shared/components';
import { PastImportsSection } from './PastImportsSection.jsx';

export function StartStep({ errorBanner, onChooseFiles }) {
  const footer = (
    <>
      {errorBanner}
      <Button label="Choose files" icon="import" onPress={onChooseFiles} />
    </>
  );
  return (
    <StackScreen title="Import" footer={footer}>
      <AppText variant="supporting">
        Bring your history in, so your bests and targets are right from the start. You see a preview before
        anything is saved.
      </AppText>
      <Section title="What you can import">
        <ListCard>
          <ListRow
            icon="erg"
            title="Concept2 Logbook"
            subtitle="At log.concept2.com, open History and export each season. Choose all the files at once."
          />
          <ListRow
            icon="calendar"
            title="Your own spreadsheet"
            subtitle="Save it as CSV, with headings for the date and any two of time, distance and split."
          />
          <ListRow
            icon="copy"
            title="A Bowball backup"
            subtitle="Restores your sessions, plan, goals, reminders and settings."
          />
        </ListCard>
      </Section>
      <PastImportsSection />
    </StackScreen>
  );
}
