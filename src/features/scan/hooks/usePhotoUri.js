import { useEffect, useState } from 'react';
import { useServices } from '#shared/services';

/** A data URI for the stored photo. Null while it loads, and when the MediaStore no longer has it. */
export function usePhotoUri(imageRef) {
  const { mediaStore } = useServices();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (imageRef)
      mediaStore.get(imageRef).then((base64) => setUri(base64 && `data:image/jpeg;base64,${base64}`));
  }, [imageRef, mediaStore]);
  return uri;
}
