function createCirclePath(centerX, centerY, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

const RING_PATH = createCirclePath(12, 12, 9);

/** Stroked paths on a 24 × 24 grid. */
export const ICON_PATHS = {
  alert: 'M12 4 2.5 20h19L12 4ZM12 10v4.5M12 17.2v.1',
  back: 'M15 5l-7 7 7 7',
  bell: 'M6 17v-6a6 6 0 0 1 12 0v6M4 17h16M10 20.5h4',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 10h16M8 3v4M16 3v4',
  camera: `M5 7h2.5L9 4.5h6L16.5 7H19a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2Z${createCirclePath(12, 13, 3.5)}`,
  chart: 'M4 4v16h16M8 15l3.5-4.5 3 2.5L20 6',
  check: 'M5 12.5l4.5 4.5L19 7',
  clock: `${RING_PATH}M12 7v5l3.5 2`,
  close: 'M6 6l12 12M18 6 6 18',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19 4 20ZM14 6.5l3.5 3.5',
  enlarge: 'M14 4h6v6M20 4l-6.5 6.5M10 20H4v-6M4 20l6.5-6.5',
  erg: `${createCirclePath(5.5, 13.5, 3.8)}M9 15.5h13.5M20.5 15.5V20M4.5 17.3 3.5 20M7.2 10l2-3.5M8 3h4v3.5H8zM14.5 12.5h4`,
  export: 'M12 15V4M8 8l4-4 4 4M4 15v5h16v-5',
  forward: 'M9 5l7 7-7 7',
  goal: 'M5 21V4h13l-3 4.5 3 4.5H5',
  gym: 'M7 6v12M17 6v12M3.5 9v6M20.5 9v6M7 12h10',
  home: 'M4 10.5 12 4l8 6.5V20h-5.5v-6h-5v6H4v-9.5Z',
  image: `M4 5h16v14H4zM4 17l5-5 4 4 2.5-2.5L20 18${createCirclePath(15.5, 9, 1)}`,
  import: 'M12 4v11M8 11l4 4 4-4M4 15v5h16v-5',
  info: `${RING_PATH}M12 11v5.5M12 7.7v.1`,
  lock: 'M5 11h14v9H5zM8 11V8a4 4 0 0 1 8 0v3',
  offline: 'M2.5 9.5a14 14 0 0 1 19 0M5.8 13a9 9 0 0 1 12.4 0M9 16.3a4.5 4.5 0 0 1 6 0M12 19.5v.1M4 3l16 18',
  other: 'M3 12h4l3-7 4 14 3-7h4',
  plus: 'M12 5v14M5 12h14',
  repeat: 'M4 11V9a3 3 0 0 1 3-3h13M17 3l3 3-3 3M20 13v2a3 3 0 0 1-3 3H4M7 15l-3 3 3 3',
  search: `${createCirclePath(10.5, 10.5, 6.5)}M15.5 15.5 20 20`,
  settings: `M4 7h8M18 7h2M4 17h2M12 17h8${createCirclePath(15, 7, 3)}${createCirclePath(9, 17, 3)}`,
  share: 'M12 14V3M8.5 6.5 12 3l3.5 3.5M8 10H5v11h14V10h-3',
  target: `${RING_PATH}${createCirclePath(12, 12, 4.5)}M12 12v.1`,
  trophy: 'M7 4h10v5a5 5 0 0 1-10 0V4ZM7 6H4v1a4 4 0 0 0 3.5 4M17 6h3v1a4 4 0 0 1-3.5 4M12 14v6M8 20h8',
  water: 'M3 9q2.25-3 4.5 0t4.5 0 4.5 0T21 9M3 16q2.25-3 4.5 0t4.5 0 4.5 0 4.5 0',
};
