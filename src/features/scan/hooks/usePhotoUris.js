import { useEffect, useState } from 'react';
import { useServices } from '#shared/services';

/** Data URIs of the photos that the MediaStore still has. `imageRefs` must be referentially stable. */
export function usePhotoUris(imageRefs) {
  const { mediaStore } = useServices();
  const [uris, setUris] = useState([]);
  useEffect(() => {
    Promise.all(imageRefs.map((imageRef) => mediaStore.get(imageRef))).then((photos) =>
      setUris(photos.filter(Boolean).map((base64) => `data:image/jpeg;base64,${base64}`)),
    );
  }, [imageRefs, mediaStore]);
  return uris;
}
