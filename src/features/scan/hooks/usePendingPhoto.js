import { useNavigation } from '@react-navigation/native';
import { getPendingResultAsync } from 'expo-image-picker';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { saveLocalValue, selectLocalValue } from '#shared/state';

const PICKER_ROUTE_PARAMS = 'pickerRouteParams';

/** Stores what the picker was opened for. A failed write must not stop the picker from opening. */
export function savePickerRouteParams({ draft, previousScan } = {}) {
  return (dispatch) => dispatch(saveLocalValue(PICKER_ROUTE_PARAMS, { draft, previousScan })).catch(() => {});
}

/** Android can destroy the activity while the picker is open. This resumes the scan after the restart. */
export function usePendingPhoto() {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    getPendingResultAsync().then((pickerResult) => {
      const photo = pickerResult?.assets?.[0];
      if (!photo) return;
      navigation.navigate('Scan', { ...selectLocalValue(store.getState(), PICKER_ROUTE_PARAMS), photo });
    });
  }, [navigation, store]);
}
