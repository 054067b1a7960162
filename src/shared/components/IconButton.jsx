import { surfaces } from '#shared/theme';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

export function IconButton({ icon, label, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[surfaces.card, surfaces.disc, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
