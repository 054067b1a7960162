import { View } from 'react-native';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';

export function ChartCard({ title, summary, children }) {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText variant="footnote">{summary}</AppText>
      </View>
      {children}
    </Card>
  );
}
