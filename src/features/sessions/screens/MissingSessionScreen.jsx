import { EmptyState, StackScreen } from '#shared/components';

/** Shown when a sync deletes the session that a screen is displaying. */
export function MissingSessionScreen({ title }) {
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="info"
        title="This session was deleted"
        message="Go back to see the rest of your log."
      />
    </StackScreen>
  );
}
