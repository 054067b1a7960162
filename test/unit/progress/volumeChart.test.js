import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addWeeks } from '@bowball/domain';
import { buildVolumeChart } from '../../../src/features/progress/utils/volumeChart.js';

function buildChart(weeklyMetres) {
  const weeks = weeklyMetres.map((metres, index) => ({ weekStart: addWeeks('2026-05-04', index), metres }));
  return buildVolumeChart(weeks, { volumeUnit: 'metres', distanceUnit: 'km' });
}

test('the average covers the completed weeks since the first session', () => {
  assert.equal(buildChart([0, 30_000, 0, 60_000, 2000]).summary, '2 km this week · average 30 km');
});

test('the first week of training has no average', () => {
  assert.equal(buildChart([0, 0, 2000]).summary, '2 km this week');
});

test('weeks without sessions have no average', () => {
  assert.equal(buildChart([0, 0, 0]).summary, '0 m this week');
});

test('the spoken description gives the value of every week', () => {
  assert.equal(buildChart([10_000, 6000]).description, 'Week of 4 May: 10 km. Week of 11 May: 6 km');
});

test('a total in kilometres has one decimal', () => {
  assert.equal(buildChart([63_335]).summary, '63.3 km this week');
});
