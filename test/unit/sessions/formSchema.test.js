import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseRecord, toInstant } from '@bowball/domain';
import { createSessionFormSchema } from '../../../src/features/sessions/utils/formSchema.js';
import {
  applyDraftDefaults,
  toFormValues,
  toIntervalValues,
} from '../../../src/features/sessions/utils/formValues.js';
import { buildSession, repeatInterval } from '../../support/records.js';

const NOW = toInstant('2026-06-08', '18:30');

function parseForm(typedValues, { draft = { rpe: 6 }, distanceUnit = 'm' } = {}) {
  const initialSession = applyDraftDefaults(draft, NOW);
  const schema = createSessionFormSchema({ initialSession, distanceUnit, clock: { now: () => NOW } });
  const { data, error } = schema.safeParse({ ...toFormValues(initialSession, distanceUnit), ...typedValues });
  const messages = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [],
  );
  return { fields: data, messages };
}

function typeRows(count, typedValues) {
  return repeatInterval(count, { ...toIntervalValues({}), ...typedValues });
}

describe('totals', () => {
  test('distance and split give the time', () => {
    assert.equal(parseForm({ distanceM: '2k', avgSplitSec: '1.50' }).fields.durationSec, 440);
  });

  test('a missing time is reported on the time field', () => {
    assert.deepEqual(parseForm({ distanceM: '2000' }).messages, { durationSec: 'Enter the total time' });
  });

  test('an impossible computed split is reported on the split field', () => {
    assert.match(
      parseForm({ durationSec: '2:00', distanceM: '2000' }).messages.avgSplitSec,
      /between 1:00 and 5:00/,
    );
  });

  test('a valid typed split does not hide an impossible computed split', () => {
    const { messages } = parseForm({ durationSec: '2:00', distanceM: '2000', avgSplitSec: '1:50' });
    assert.match(messages.avgSplitSec, /between 1:00 and 5:00/);
  });

  test('blank totals come from the interval rows', () => {
    const { fields } = parseForm({
      structure: 'intervals',
      intervals: typeRows(8, { workM: '500', splitSec: '1:42' }),
    });
    assert.deepEqual([fields.durationSec, fields.distanceM], [816, 4000]);
  });

  test('the totals of a saved interval session follow its edited rows', () => {
    const intervals = repeatInterval(4, { workM: 500, workSec: 110 });
    const draft = buildSession({ structure: 'intervals', intervals });
    const { fields } = parseForm({ intervals: typeRows(3, { workM: '500', workSec: '1:50' }) }, { draft });
    assert.deepEqual([fields.durationSec, fields.distanceM], [330, 1500]);
  });

  test('a blank rate is the time-weighted rate of the rows', () => {
    const intervals = [
      ...typeRows(1, { workSec: '9:00', rateSpm: '20' }),
      ...typeRows(1, { workSec: '1:00', rateSpm: '30' }),
    ];
    assert.equal(parseForm({ intervals }).fields.avgRateSpm, 21);
  });

  test('three splits of a 2k do not supply its time', () => {
    const intervals = typeRows(3, { workM: '500', workSec: '1:50' });
    assert.deepEqual(parseForm({ distanceM: '2000', intervals }).messages, {
      durationSec: 'Enter the total time',
    });
  });

  test('the distance field follows the kilometre setting', () => {
    assert.equal(
      parseForm({ durationSec: '25', distanceM: '6,25' }, { distanceUnit: 'km' }).fields.distanceM,
      6250,
    );
  });
});

test('a session moved to today without a start time is ordered as just rowed', () => {
  const draft = { rpe: 6, durationSec: 1800, localDate: '2019-01-01' };
  assert.equal(parseForm({ localDate: '2026-06-08' }, { draft }).fields.startedAt, NOW);
});

describe('validation', () => {
  test('an empty form reports the time and the effort together', () => {
    assert.deepEqual(Object.keys(parseForm({ rpe: null }).messages), ['durationSec', 'rpe']);
  });

  test('effort is required', () => {
    assert.match(parseForm({ durationSec: '30', rpe: null }).messages.rpe, /Choose an effort/);
  });

  test('an interval needs a time or a distance', () => {
    const { messages } = parseForm({ durationSec: '30', intervals: typeRows(1, { rateSpm: '20' }) });
    assert.match(messages['intervals.0.workSec'], /needs a time or a distance/);
  });

  test('an invalid rate does not block a gym session, where the field is hidden', () => {
    assert.equal(parseForm({ type: 'gym', durationSec: '45', avgRateSpm: '99' }).fields.avgRateSpm, null);
  });

  test('a start later today is in the future', () => {
    assert.match(parseForm({ durationSec: '30', localTime: '19:00' }).messages.localTime, /belong in Plan/);
  });

  test('a prefilled future date is rejected', () => {
    const draft = { rpe: 6, durationSec: 1800, localDate: '2031-01-01' };
    assert.match(parseForm({}, { draft }).messages.localDate, /future/);
  });
});

describe('saving an unchanged form keeps the session', () => {
  const sessionsByDescription = {
    'with splits': buildSession({
      intervals: repeatInterval(4, { workM: 500, workSec: 110, heartRateBpm: 171 }),
    }),
    'with rest totals and no rows': buildSession({ structure: 'intervals', restSec: 600, restM: 295 }),
    'with an estimated effort and no start time': buildSession({ isRpeEstimated: true, localTime: null }),
    'rowed in a time zone that is a day ahead': buildSession({ localDate: '2026-06-09', startedAt: NOW - 1 }),
  };
  for (const [description, session] of Object.entries(sessionsByDescription)) {
    test(description, () => {
      const { typedSplitSec, ...fields } = parseForm({}, { draft: session, distanceUnit: 'km' }).fields;
      assert.deepEqual(parseRecord({ ...session, ...fields }), { record: session });
    });
  }
});
