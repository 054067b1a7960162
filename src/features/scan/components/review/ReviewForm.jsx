import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionForm } from '#features/sessions';
import { IconButton } from '#shared/components';
import { spacing } from '#shared/theme';
import { usePhotoUris } from '../../hooks/usePhotoUris.js';
import { PhotoRow } from './PhotoRow.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';

/** The session form under the scanned photos. `children` are the notices between the two. */
export function ReviewForm({ imageRefs, children, ...formProps }) {
  const uris = usePhotoUris(imageRefs);
  const [enlargedIndex, setEnlargedIndex] = useState(null);
  return (
    <>
      <SessionForm
        title="Log Session"
        headerRight={
          uris.length > 0 && (
            <IconButton icon="image" label="Show photo" onPress={() => setEnlargedIndex(0)} />
          )
        }
        header={
          <View style={styles.header}>
            <PhotoRow uris={uris} onEnlarge={setEnlargedIndex} />
            {children}
          </View>
        }
        {...formProps}
      />
      {enlargedIndex !== null && (
        <PhotoViewer uris={uris} initialIndex={enlargedIndex} onClose={() => setEnlargedIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
