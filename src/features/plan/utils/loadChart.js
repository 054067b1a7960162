import { formatNumber } from '@bowball/domain';

export function hasLoad({ plannedLoad, doneLoad }) {
  return plannedLoad > 0 || doneLoad > 0;
}

export function formatLoad(load) {
  return formatNumber(Math.round(load));
}

export function describeLoad({ plannedLoad, doneLoad }) {
  return `${formatLoad(plannedLoad)} planned, ${formatLoad(doneLoad)} done`;
}

/** The `BarChart` values of a day or a week: done load fills the outline of planned load. */
export function toLoadBar({ plannedLoad, doneLoad }) {
  const maxLoad = Math.max(plannedLoad, doneLoad);
  return {
    value: doneLoad,
    plannedValue: plannedLoad,
    valueLabel: maxLoad > 0 ? formatLoad(maxLoad) : undefined,
  };
}
