import { parseDuration } from '@bowball/domain';
import { compileTemplates } from '../../text/searchLattice.js';
import { CLOCK_TEMPLATES, listNumberTemplates } from './formats.js';

const COUNT_TEMPLATES = listNumberTemplates(2);
const WORK_TEMPLATES = [
  ...CLOCK_TEMPLATES,
  ...listNumberTemplates(6).map((number) => `${number}m`),
  ...listNumberTemplates(4).map((number) => `${number}cal`),
];
const WORK_REST_TEMPLATES = WORK_TEMPLATES.flatMap((work) =>
  CLOCK_TEMPLATES.map((rest) => `${work}/${rest}r`),
);
const INTERVAL_TEMPLATES = COUNT_TEMPLATES.flatMap((count) => [
  // Intervals with an undefined rest have none to name.
  ...[...WORK_REST_TEMPLATES, ...WORK_TEMPLATES].map((interval) => `${count}x${interval}`),
  ...WORK_REST_TEMPLATES.map((interval) => `v${interval}...${count}`),
]);

const TITLE_PATTERN =
  /^(?:(?<fixedCount>\d+)x|v)?(?:(?<metres>\d+)m|\d+cal|(?<time>[\d:]+))(?:\/(?<rest>[\d:]+)r)?(?:\.{3}(?<variableCount>\d+))?$/;

function parseTitle(text) {
  const { fixedCount, variableCount, metres, time = '', rest = '' } = TITLE_PATTERN.exec(text).groups;
  const [workSec, restSec] = [time, rest].map((clock) => parseDuration(clock).value);
  if (workSec === undefined || restSec === undefined) return undefined;
  return {
    text,
    workSec,
    workM: Number(metres) || null,
    restSec,
    intervalCount: Number(fixedCount ?? variableCount) || null,
    isVariable: variableCount !== undefined,
  };
}

/** Titles such as `6000m`, `30:00`, `4x10:00/2:00r` and `v3000m/3:00r...10`. */
export const TITLE_FORMAT = {
  templateTrie: compileTemplates([...WORK_TEMPLATES, ...INTERVAL_TEMPLATES]),
  parse: parseTitle,
  print: ({ text }) => text,
};
