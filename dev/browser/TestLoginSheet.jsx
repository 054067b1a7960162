import { useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ListCard, ListRow, Sheet } from '../../src/shared/components/index.js';
import { TEST_LOGINS } from '../testLogins.js';

/** Replaces the account chooser of Apple and Google. */
export function TestLoginSheet({ idTokenProvider }) {
  const [request, setRequest] = useState(null);

  useLayoutEffect(() => {
    idTokenProvider.setLoginChooser(() => new Promise((resolve) => setRequest({ resolve })));
  }, [idTokenProvider]);

  function completeRequest(login) {
    setRequest(null);
    request.resolve(login);
  }

  if (!request) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet title="Choose a test login" onClose={() => completeRequest(null)}>
        <ListCard>
          {TEST_LOGINS.map((login) => (
            <ListRow
              key={login.subject}
              title={login.displayName}
              subtitle={login.description}
              onPress={() => completeRequest(login)}
            />
          ))}
        </ListCard>
      </Sheet>
    </SafeAreaProvider>
  );
}
