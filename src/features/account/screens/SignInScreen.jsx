import { TRIAL_DAYS } from '@bowball/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Banner, Icon, Logo } from '#shared/components';
import { useAsyncAction } from '#shared/hooks';
import { useServices } from '#shared/services';
import { selectSignOutReason, signIn } from '#shared/state';
import { layout, spacing, surfaces } from '#shared/theme';
import { CenteredPage } from '../components/CenteredPage.jsx';
import { ProviderButton } from '../components/ProviderButton.jsx';

const LOGO_HEIGHT_RATIO = 0.14;

const BENEFITS = [
  { icon: 'camera', text: 'Photograph the monitor to log every split' },
  { icon: 'calendar', text: 'Plan your weeks and see the training load' },
  { icon: 'trophy', text: 'Track your bests and goals, even offline' },
];

const SIGN_OUT_MESSAGES = {
  accountDeleted: 'Your account has been deleted.',
  signInExpired: 'You were signed out. Sign in again to open your log.',
};

export function SignInScreen() {
  const dispatch = useDispatch();
  const { idTokenProvider } = useServices();
  const { height } = useWindowDimensions();
  const signOutReason = useSelector(selectSignOutReason);
  const [chosenProvider, setChosenProvider] = useState(null);
  const signInAction = useAsyncAction((provider) => {
    setChosenProvider(provider);
    return dispatch(signIn(provider));
  });

  const footer = (
    <>
      {signInAction.error && <Banner tone="error" message="Sign-in failed, try again" />}
      {signOutReason && !chosenProvider && <Banner message={SIGN_OUT_MESSAGES[signOutReason]} />}
      {idTokenProvider.providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={signInAction.isRunning && provider === chosenProvider}
          onPress={() => signInAction.run(provider)}
        />
      ))}
      <AppText variant="footnote" style={layout.centeredText}>
        {`New accounts get ${TRIAL_DAYS} days of Pro free.`}
      </AppText>
    </>
  );

  return (
    <CenteredPage footer={footer}>
      <View style={[layout.centered, layout.stack]}>
        <Logo size={height * LOGO_HEIGHT_RATIO} />
        <AppText role="heading" variant="tabTitle">
          Bowball
        </AppText>
        <AppText variant="caption" style={layout.centeredText}>
          The training log for rowers
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={[layout.row, styles.benefit]}>
            <View style={[surfaces.card, surfaces.disc]}>
              <Icon name={icon} />
            </View>
            <AppText style={layout.fill}>{text}</AppText>
          </View>
        ))}
      </View>
    </CenteredPage>
  );
}

const styles = StyleSheet.create({
  benefits: { alignSelf: 'center', width: '100%', maxWidth: 280, gap: spacing.md },
  benefit: { gap: spacing.md },
});
