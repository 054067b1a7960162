import { useController, useFormContext } from 'react-hook-form';
import { FieldFrame } from './FieldFrame.jsx';
import { TextBox } from './TextBox.jsx';

/**
 * A labelled text input bound to the form value `name`.
 * `normalizeText(text)` rewrites the text on blur. `onEdit()` runs after each change by the user.
 * `isUncertain` highlights a prefilled value until the user changes it.
 * A compact field is too narrow for messages, so its parent shows them.
 */
export function TextField({ name, label, hint, isUncertain, normalizeText, onEdit, style, ...inputProps }) {
  const { trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange, onBlur } = field;
  const state = { error: fieldState.error?.message, isUncertain: isUncertain && !fieldState.isDirty };

  function handleChangeText(text) {
    onChange(text);
    onEdit?.();
  }

  function handleBlur() {
    onBlur();
    // A blank field is reported on save only, as another field may still fill it in.
    if (value === '') return;
    if (normalizeText) onChange(normalizeText(value));
    trigger(name);
  }

  return (
    <FieldFrame label={label} hint={hint} style={style} {...(!inputProps.isCompact && state)}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        {...state}
        {...inputProps}
      />
    </FieldFrame>
  );
}
