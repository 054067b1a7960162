import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '#shared/services';
import { surfaces } from '#shared/theme';
import { FieldFrame, getFieldStateStyle } from './FieldFrame.jsx';

/** A date ("YYYY-MM-DD") or time ("HH:mm") bound to the form value `name`, by `mode`. */
export function DateTimeField({ name, label, hint, isUncertain, style, ...inputProps }) {
  const { DateTimeInput } = useServices();
  const { field, fieldState } = useController({ name });
  const state = { error: fieldState.error?.message, isUncertain: isUncertain && !fieldState.isDirty };
  return (
    <FieldFrame label={label} hint={hint} style={style} {...state}>
      <View style={[surfaces.field, styles.frame, getFieldStateStyle(state)]}>
        <DateTimeInput label={label} value={field.value} onChange={field.onChange} {...inputProps} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
});
