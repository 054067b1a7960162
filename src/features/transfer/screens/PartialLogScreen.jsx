import { EmptyState, StackScreen } from '#shared/components';

/** Shown until the whole log is loaded, as a partial one would give a short export or missed duplicates. */
export function PartialLogScreen({ title }) {
  return (
    <StackScreen title={title}>
      <EmptyState icon="clock" title="Opening your log…" message="Older sessions are still loading." />
    </StackScreen>
  );
}
