import { useNavigation } from '@react-navigation/native';

/** Returns `startScan(draft?)`. `draft` links the result to a planned session and prefills manual entry. */
export function useStartScan() {
  const navigation = useNavigation();
  return (draft) => navigation.navigate('Scan', { draft });
}
