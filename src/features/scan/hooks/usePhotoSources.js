import { useRoute } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '#shared/hooks';
import { pickLibraryPhoto, takeSystemCameraPhoto } from '../utils/pickPhoto.js';
import { savePickerRouteParams } from './usePendingPhoto.js';

/** The ways to obtain a photo. Each ends in `onPhoto(photo)`, `onProblem(reason)`, or nothing if cancelled. */
export function usePhotoSources({ onPhoto, onProblem }) {
  const dispatch = useDispatch();
  const route = useRoute();
  const [, requestCameraPermission] = useCameraPermissions({ get: false });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = () => setIsCameraOpen(false);

  function acceptPhoto(photo) {
    closeCamera();
    onPhoto(photo);
  }

  async function openCamera() {
    const { granted } = await requestCameraPermission();
    if (granted) setIsCameraOpen(true);
    else onProblem('cameraDenied');
  }

  const picker = useAsyncAction(async (pickPhoto) => {
    closeCamera();
    dispatch(savePickerRouteParams(route.params));
    const photo = await pickPhoto().catch((error) => onProblem(error.reason));
    if (photo) onPhoto(photo);
  });

  return {
    isCameraOpen,
    openCamera,
    closeCamera,
    acceptPhoto,
    openLibrary: () => picker.run(pickLibraryPhoto),
    openSystemCamera: () => picker.run(takeSystemCameraPhoto),
  };
}
