import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner, Button } from '#shared/components';
import { useAsyncAction, useConfirm } from '#shared/hooks';
import { deleteAccount } from '#shared/state';
import { layout } from '#shared/theme';
import { useSignOut } from '../hooks/useSignOut.js';

const DELETE_PROMPT = {
  title: 'Delete your account?',
  message:
    'This permanently deletes your sessions, plans, goals, reminders and scans, on every phone. Export your log first to keep a copy. If you pay for Pro, also cancel the subscription in your app store.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

export function AccountActions() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const signOutAction = useSignOut();
  const deleteAction = useAsyncAction(() => dispatch(deleteAccount()));

  async function confirmDeletion() {
    if (await confirm(DELETE_PROMPT)) deleteAction.run();
  }

  return (
    <View style={layout.stack}>
      {signOutAction.error && <Banner tone="error" message="Couldn't sign out. Try again." />}
      {deleteAction.error && (
        <Banner tone="error" message="Couldn't delete your account. Check your connection, then try again." />
      )}
      <Button
        label="Sign out"
        variant="secondary"
        isLoading={signOutAction.isRunning}
        onPress={signOutAction.run}
      />
      <Button
        label="Delete account"
        variant="destructive"
        isLoading={deleteAction.isRunning}
        onPress={confirmDeletion}
      />
    </View>
  );
}
