import { useMemo } from 'react';
import { Banner, Button, ListCard, ListRow, StackScreen, Toggle } from '#shared/components';
import { formatCount } from '#shared/utils';
import { FoundBestsSection } from './FoundBestsSection.jsx';
import { PreviewSummary } from './PreviewSummary.jsx';
import { RowProblemList } from './RowProblemList.jsx';

export function PreviewStep({ step, errorBanner, onChangeOptions, onImport, onChooseFiles }) {
  const { files, plan, options } = step;
  const { restoresDeleted, restoresSettings } = options;
  const records = useMemo(
    () => (restoresDeleted ? [...plan.records, ...plan.deletedSessions] : plan.records),
    [plan, restoresDeleted],
  );
  const settings = restoresSettings ? plan.settings : [];
  const hasChanges = records.length + settings.length > 0;
  const isRestore = files.some((file) => file.origin === 'backup');
  const importLabel = isRestore ? 'Restore' : `Import ${formatCount(records.length, 'session')}`;

  const footer = (
    <>
      {errorBanner}
      {hasChanges && <Button label={importLabel} onPress={() => onImport({ ...plan, records, settings })} />}
      <Button
        label="Choose other files"
        variant={hasChanges ? 'plain' : 'primary'}
        isCompact={hasChanges}
        onPress={onChooseFiles}
      />
    </>
  );
  return (
    <StackScreen title="Preview" footer={footer} isScrollable={false}>
      <RowProblemList files={files}>
        {files.map(
          ({ name, error }, index) =>
            error && <Banner key={index} tone="error" title={name} message={error} />,
        )}
        {files.some((file) => !file.error) && (
          <PreviewSummary files={files} records={records} duplicateCount={plan.duplicateCount} />
        )}
        {plan.deletedSessions.length > 0 && (
          <OptionCard
            title={`Bring back ${formatCount(plan.deletedSessions.length, 'deleted session')}`}
            subtitle="Deleted from your log after an earlier import."
            isOn={restoresDeleted}
            onChange={(isOn) => onChangeOptions({ restoresDeleted: isOn })}
          />
        )}
        {plan.settings.length > 0 && (
          <OptionCard
            title="Restore settings"
            subtitle="Replaces your name, baseline 2k, units, main goal and Log tonight reminder."
            isOn={restoresSettings}
            onChange={(isOn) => onChangeOptions({ restoresSettings: isOn })}
          />
        )}
        <FoundBestsSection records={records} />
      </RowProblemList>
    </StackScreen>
  );
}

function OptionCard({ title, subtitle, ...toggleProps }) {
  return (
    <ListCard>
      <ListRow title={title} subtitle={subtitle} control={<Toggle label={title} {...toggleProps} />} />
    </ListCard>
  );
}
