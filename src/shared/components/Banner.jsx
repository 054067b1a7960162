import { View } from 'react-native';
import { useAnnouncement } from '#shared/hooks';
import { colors, layout } from '#shared/theme';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';
import { Icon } from './Icon.jsx';

const TONES = {
  info: { icon: 'info', color: colors.supportingText, role: 'status' },
  warning: { icon: 'alert', color: colors.warning, role: 'alert' },
  error: { icon: 'alert', color: colors.error, role: 'alert' },
};

export function Banner({ tone = 'info', title, message, actionLabel, onAction }) {
  const { icon, color, role } = TONES[tone];
  useAnnouncement(tone === 'error' && (message ?? title));
  return (
    <Card tintColor={color}>
      <View accessible role={role} aria-live="polite" style={layout.columns}>
        <Icon name={icon} color={color} />
        <View style={layout.fill}>
          {title ? <AppText variant="strong">{title}</AppText> : null}
          {message ? (
            <AppText variant="supporting" color={colors.text}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {onAction && <Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />}
    </Card>
  );
}
