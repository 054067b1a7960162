import { View } from 'react-native';
import { AppText, Card, Figure, ProgressBar, StackScreen } from '#shared/components';
import { layout } from '#shared/theme';

export function ProgressStep({ label, fraction }) {
  return (
    <StackScreen title="Import">
      <Card>
        <View style={layout.row}>
          <AppText variant="strong" aria-live="polite" style={layout.fill}>
            {label}
          </AppText>
          <Figure value={Math.round(fraction * 100)} unit="%" />
        </View>
        <ProgressBar fraction={fraction} label={label} />
      </Card>
    </StackScreen>
  );
}
