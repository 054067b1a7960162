import { formatDuration, parseDuration } from '@bowball/domain';
import { NumberField } from './NumberField.jsx';

/** A time typed on the number pad ("7.20.0"). On blur it shows how the text was understood ("7:20.0"). */
export function DurationField({ bareUnit, formatValue = formatDuration, ...fieldProps }) {
  function normalizeText(text) {
    const { value } = parseDuration(text, { bareUnit });
    return value ? formatValue(value) : text;
  }

  return <NumberField placeholder="m:ss.t" normalizeText={normalizeText} {...fieldProps} />;
}
