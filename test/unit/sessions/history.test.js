import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterSessions, groupSessionsByWeek } from '../../../src/features/sessions/utils/history.js';
import { buildSession, repeatInterval } from '../../support/records.js';

const SESSIONS = [
  buildSession({ id: 'test', localDate: '2026-10-26', notes: 'New (low) damper' }),
  buildSession({
    id: 'outing',
    localDate: '2026-10-25',
    type: 'water',
    distanceM: 12_000,
    durationSec: 3700,
  }),
  buildSession({
    id: 'sprints',
    localDate: '2026-03-02',
    distanceM: 4000,
    durationSec: 816,
    structure: 'intervals',
    intervals: repeatInterval(8, { workM: 500 }),
  }),
];

function findIds(filter) {
  return filterSessions(SESSIONS, { query: '', type: null, ...filter }, { sprints: ['dist:500'] }).map(
    (session) => session.id,
  );
}

const expectedIdsByQuery = {
  '2k': ['test'],
  '2,000 m': ['test'],
  '7:20': ['test'],
  '(LOW)': ['test'],
  '8 x 500': ['sprints'],
  'march 2026': ['sprints'],
  'october water': ['outing'],
  PB: ['sprints'],
  kayak: [],
};
for (const [query, expectedIds] of Object.entries(expectedIdsByQuery)) {
  test(`searches for "${query}"`, () => {
    assert.deepEqual(findIds({ query }), expectedIds);
  });
}

test('filters by session type', () => {
  assert.deepEqual(findIds({ type: 'erg' }), ['test', 'sprints']);
});

test('groups a Sunday and the next Monday into different weeks', () => {
  const weekStarts = groupSessionsByWeek(SESSIONS).map((section) => section.weekStart);
  assert.deepEqual(weekStarts, ['2026-10-26', '2026-10-19', '2026-03-02']);
});
