import { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useSelector } from 'react-redux';
import { AppText, Banner, Button, StackScreen } from '#shared/components';
import { useAsyncAction, useLayoutWidth } from '#shared/hooks';
import { useServices } from '#shared/services';
import { selectDistanceUnit, selectRecordById } from '#shared/state';
import { layout, surfaces } from '#shared/theme';
import { ShareCard } from '../components/share/ShareCard.jsx';
import { usePbKeys } from '../hooks/usePbKeys.js';
import { MissingSessionScreen } from './MissingSessionScreen.jsx';

const IMAGE_SIZE_PX = 1080;

export function ShareCardScreen({ route }) {
  const { sessionId } = route.params;
  const { sharer } = useServices();
  const session = useSelector((state) => selectRecordById(state, sessionId));
  const distanceUnit = useSelector(selectDistanceUnit);
  const pbKeys = usePbKeys(sessionId);
  const [previewSize, onPreviewLayout] = useLayoutWidth();
  const captureViewRef = useRef(null);
  const sharing = useAsyncAction(async () =>
    sharer.shareImage(await captureRef(captureViewRef, { format: 'png' })),
  );
  if (!session) return <MissingSessionScreen title="Share Card" />;

  const cardProps = { session, distanceUnit, pbKeys };
  return (
    <View style={layout.fill}>
      {/* A capture has the device's pixel density, so a copy behind the screen is laid out at the image size. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.captureLayer]}>
        <View ref={captureViewRef} collapsable={false}>
          <ShareCard {...cardProps} size={IMAGE_SIZE_PX / PixelRatio.get()} />
        </View>
      </View>
      <StackScreen
        title="Share Card"
        footer={
          <Button label="Share image" icon="share" isLoading={sharing.isRunning} onPress={sharing.run} />
        }
      >
        <View testID="share-card" style={[surfaces.card, styles.preview]}>
          <View accessible onLayout={onPreviewLayout}>
            {previewSize > 0 && <ShareCard {...cardProps} size={previewSize} />}
          </View>
        </View>
        <AppText variant="footnote" style={layout.centeredText}>
          Only this picture is shared. Your notes stay private.
        </AppText>
        {sharing.error && <Banner tone="error" message="Couldn't share the picture. Try again." />}
      </StackScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  captureLayer: { alignItems: 'flex-start', overflow: 'hidden' },
  preview: { overflow: 'hidden' },
});
