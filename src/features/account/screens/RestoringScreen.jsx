import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Button, EmptyState, Logo, ProgressBar } from '#shared/components';
import { selectSyncStatus, signOut, syncNow } from '#shared/state';
import { colors, layout } from '#shared/theme';
import { CenteredPage } from '../components/CenteredPage.jsx';
import { describeRestoreFailure } from '../utils/syncMessages.js';

const LOGO_SIZE = 88;

/** Shown during this phone's first sync, which also decides between Onboarding and Home. */
export function RestoringScreen() {
  const dispatch = useDispatch();
  const syncStatus = useSelector(selectSyncStatus);
  const failureMessage = describeRestoreFailure(syncStatus);

  const footer = (
    <>
      {failureMessage && <Button label="Try again" onPress={() => dispatch(syncNow())} />}
      <Button label="Sign out" variant="plain" onPress={() => dispatch(signOut())} />
    </>
  );

  return (
    <CenteredPage footer={footer}>
      {failureMessage ? (
        <EmptyState icon="alert" title="Couldn't load your log" message={failureMessage} />
      ) : (
        <RestoreProgress fraction={syncStatus.pullProgress} />
      )}
    </CenteredPage>
  );
}

function RestoreProgress({ fraction }) {
  return (
    <>
      <View style={[layout.centered, layout.stack]}>
        <Logo size={LOGO_SIZE} />
        <AppText role="heading" variant="heading">
          Loading your log…
        </AppText>
      </View>
      {fraction === null ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={layout.stack}>
          <ProgressBar fraction={fraction} label="Log loaded" />
          <AppText aria-hidden variant="smallFigure" style={layout.centeredText}>
            {`${Math.round(fraction * 100)}%`}
          </AppText>
        </View>
      )}
    </>
  );
}
