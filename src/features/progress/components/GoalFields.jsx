import { DISTANCE_PIECE_KEYS, formatPieceKey, LIMITS, TIME_PIECE_KEYS } from '@bowball/domain';
import { useWatch } from 'react-hook-form';
import { ChipGroup, ChoiceField, TextField } from '#shared/components';
import { toOptions } from '#shared/utils';
import { GoalTargetField } from './GoalTargetField.jsx';

const KIND_OPTIONS = toOptions({
  distancePb: 'Distance PB',
  timePb: 'Time PB',
  weeklyVolume: 'Volume',
});
const VOLUME_OPTIONS = toOptions({ metres: 'Distance', minutes: 'Minutes' });
const PIECE_KEYS_BY_KIND = { distancePb: DISTANCE_PIECE_KEYS, timePb: TIME_PIECE_KEYS };

/** The fields of the form value `goal`. See `toGoalFormValues` and `createGoalFormSchema`. */
export function GoalFields({ distanceUnit = 'm' }) {
  const kind = useWatch({ name: 'goal.kind' });
  const pieceOptions = PIECE_KEYS_BY_KIND[kind]?.map((pieceKey) => ({
    value: pieceKey,
    label: formatPieceKey(pieceKey, distanceUnit),
  }));

  return (
    <>
      <ChoiceField name="goal.kind" label="Kind of goal" options={KIND_OPTIONS} />
      <ChoiceField
        key={kind}
        name={`goal.subjects.${kind}`}
        label={pieceOptions ? 'Erg piece' : 'Weekly volume in'}
        options={pieceOptions ?? VOLUME_OPTIONS}
        Control={ChipGroup}
      />
      <GoalTargetField distanceUnit={distanceUnit} />
      <TextField name="goal.title" label="Goal title" placeholder="Optional" maxLength={LIMITS.titleLength} />
    </>
  );
}
