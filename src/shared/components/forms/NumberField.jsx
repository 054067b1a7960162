import { TextField } from './TextField.jsx';

/** A monospace field with the number pad. `inputMode="numeric"` removes the decimal key. */
export function NumberField(fieldProps) {
  return (
    <TextField
      variant={fieldProps.isCompact ? 'smallFigure' : 'figure'}
      inputMode="decimal"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
