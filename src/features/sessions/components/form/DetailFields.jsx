import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { NumberField, TextField } from '#shared/components';
import { layout } from '#shared/theme';
import { hasDragFactor } from '../../utils/formSchema.js';

export function DetailFields({ getFieldProps }) {
  const type = useWatch({ name: 'type' });
  return (
    <>
      <View style={layout.columns}>
        <NumberField
          {...getFieldProps('heartRateBpm')}
          label="Heart rate"
          inputMode="numeric"
          style={layout.fill}
        />
        {hasDragFactor(type) && (
          <NumberField name="dragFactor" label="Drag factor" inputMode="numeric" style={layout.fill} />
        )}
      </View>
      <TextField name="notes" label="Notes" placeholder="How did it go?" multiline />
    </>
  );
}
