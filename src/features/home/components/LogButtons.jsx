import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useScanAllowanceLabel, useStartScan } from '#features/scan';
import { Button } from '#shared/components';
import { layout } from '#shared/theme';

export function LogButtons() {
  const navigation = useNavigation();
  const startScan = useStartScan();
  const allowanceLabel = useScanAllowanceLabel();
  return (
    <View style={[layout.row, styles.buttons]}>
      <Button label="Scan" detail={allowanceLabel} icon="camera" onPress={startScan} style={layout.fill} />
      <Button
        label="Log"
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('LogSession')}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
});
