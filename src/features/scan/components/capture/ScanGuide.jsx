import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '#shared/components';
import { layout, spacing } from '#shared/theme';
import { FrameGuide } from './FrameGuide.jsx';
import { MonitorIllustration } from './MonitorIllustration.jsx';

// Leaves room for the text and the buttons on a short phone.
const ILLUSTRATION_HEIGHT_FRACTION = 0.31;

const FIRST_PAGE_TEXT = {
  title: 'Photograph your result',
  message: 'On a Concept2, open the workout in Memory to get every split. App screenshots work too.',
};
const NEXT_PAGE_TEXT = {
  title: 'Photograph the next page',
  message: "Scroll to the other rows on the monitor. It's fine if the pages overlap.",
};

export function ScanGuide({ isNextPage }) {
  const { height } = useWindowDimensions();
  const { title, message } = isNextPage ? NEXT_PAGE_TEXT : FIRST_PAGE_TEXT;
  return (
    <View style={[layout.centered, layout.stack]}>
      <FrameGuide style={[styles.illustration, { width: height * ILLUSTRATION_HEIGHT_FRACTION }]}>
        <MonitorIllustration />
      </FrameGuide>
      <AppText role="heading" variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText variant="supporting" style={layout.centeredText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { marginBottom: spacing.sm },
});
