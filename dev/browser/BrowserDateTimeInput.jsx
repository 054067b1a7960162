import { sizes, spacing, textStyles } from '../../src/shared/theme/index.js';

/** The `DateTimeInput` service as an HTML input; the native picker renders nothing in a browser. */
export function BrowserDateTimeInput({ mode, value, onChange, label, minimumDate, maximumDate }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => onChange(event.target.value || null)}
      style={INPUT_STYLE}
    />
  );
}

const INPUT_STYLE = {
  ...textStyles.smallFigure,
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.touchTarget,
  padding: `0 ${spacing.sm}px 0 ${spacing.md}px`,
  background: 'none',
  border: 'none',
  colorScheme: 'dark',
};
