// The monitor's notation and formulas, independent of the code under test so that they can check it.
const WATTS_COEFFICIENT = 2.8;
const CALORIES_PER_HOUR_PER_WATT = 4 * 0.8604;
const RESTING_CALORIES_PER_HOUR = 300;

export const SPLIT_DISTANCES_M = { row: 500, bike: 1000 };

/** Formats 440 as "7:20.0", 45 as ":45.0" and 3725 as "1:02:05.0". */
export function formatMonitorTime(seconds) {
  const clockText = new Date(Math.round(seconds * 1000)).toISOString().match(/T(.*\.\d)/)[1];
  return clockText.replace(/^00:0{0,2}|^0/, '');
}

export function formatWholeSeconds(seconds) {
  return formatMonitorTime(seconds).replace(/\.\d$/, '');
}

/** Formats `splitSec` in the monitor's `unit`: "pace", "watts" or "calories". */
export function formatIntensity(splitSec, unit) {
  if (unit === 'pace') return formatMonitorTime(splitSec);
  const watts = WATTS_COEFFICIENT / (splitSec / SPLIT_DISTANCES_M.row) ** 3;
  const caloriesPerHour = watts * CALORIES_PER_HOUR_PER_WATT + RESTING_CALORIES_PER_HOUR;
  return String(Math.round(unit === 'watts' ? watts : caloriesPerHour));
}

export function getIntensityLabel(machine, unit) {
  return { pace: `/${SPLIT_DISTANCES_M[machine]}m`, watts: 'watt', calories: 'cal/hr' }[unit];
}

export function getRateLabel(machine) {
  return machine === 'bike' ? 'rpm' : 's/m';
}
