import { useDispatch, useSelector } from 'react-redux';
import { AppText, Banner, Section, SegmentedControl } from '#shared/components';
import { SAVE_FAILED_MESSAGE } from '#shared/copy';
import { useAsyncAction } from '#shared/hooks';
import { saveRecord, selectProfile } from '#shared/state';
import { toOptions } from '#shared/utils';

const UNIT_OPTIONS = toOptions({ m: 'Metres', km: 'Kilometres' });

export function UnitsSection() {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const unitChange = useAsyncAction((distanceUnit) => dispatch(saveRecord({ ...profile, distanceUnit })));
  return (
    <Section title="Units">
      <SegmentedControl
        label="Distance unit"
        options={UNIT_OPTIONS}
        value={profile.distanceUnit}
        onChange={unitChange.run}
      />
      <AppText variant="footnote">Splits are always per 500 m.</AppText>
      {unitChange.error && <Banner tone="error" message={SAVE_FAILED_MESSAGE} />}
    </Section>
  );
}
