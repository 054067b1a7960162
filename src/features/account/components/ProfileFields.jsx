import { LIMITS } from '@bowball/domain';
import { DurationField, TextField } from '#shared/components';

/** The fields of `profileFormSchema`. */
export function ProfileFields() {
  return (
    <>
      <TextField
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={LIMITS.titleLength}
      />
      <DurationField
        name="baseline2kSec"
        label="Baseline 2k (optional)"
        bareUnit="minutes"
        hint="Sets your target splits until you log an erg piece. Type 7.20 for 7:20.0."
      />
    </>
  );
}
