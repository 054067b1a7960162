import { View } from 'react-native';
import { Button } from '#shared/components';
import { layout } from '#shared/theme';

export function SourceButtons({ isPrimary, onOpenCamera, onOpenLibrary }) {
  return (
    <View style={layout.stack}>
      <Button
        label="Camera"
        icon="camera"
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={onOpenCamera}
      />
      <Button label="Photo library" icon="image" variant="secondary" onPress={onOpenLibrary} />
    </View>
  );
}
