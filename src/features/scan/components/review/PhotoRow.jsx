import { View } from 'react-native';
import { layout } from '#shared/theme';
import { PhotoThumbnail } from './PhotoThumbnail.jsx';

export function PhotoRow({ imageRefs }) {
  return (
    <View style={layout.row}>
      {imageRefs.map((imageRef, index) => (
        <PhotoThumbnail
          key={imageRef}
          imageRef={imageRef}
          label={imageRefs.length > 1 ? `Enlarge photo ${index + 1}` : 'Enlarge photo'}
        />
      ))}
    </View>
  );
}
