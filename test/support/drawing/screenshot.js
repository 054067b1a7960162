// A screenshot is a list of blocks from top to bottom: { heading }, { lines }, { grid }, { list } or { table }.
import { createShape, createText, renderScene } from './scene.js';

const WIDTH_PX = 780;
const MIN_HEIGHT_PX = 1688;
const MARGIN_PX = 36;
const CONTENT_WIDTH_PX = WIDTH_PX - 2 * MARGIN_PX;
const STATUS_BAR_HEIGHT_PX = 110;
const BLOCK_GAP_PX = 26;
const CELL_ANCHORS = { left: 0, center: 0.5, right: 1 };

const THEMES = {
  light: { background: '#ffffff', text: '#16181d', muted: '#6b7079', rule: '#e2e4e8' },
  dark: { background: '#101216', text: '#f4f5f7', muted: '#9aa0aa', rule: '#2b2f36' },
};

function createRule(y, { theme }) {
  return createShape('rect', { x: MARGIN_PX, y, width: CONTENT_WIDTH_PX, height: 2, fill: theme.rule });
}

function getCellX(columnIndex, columnCount, align) {
  return MARGIN_PX + ((columnIndex + CELL_ANCHORS[align]) * CONTENT_WIDTH_PX) / columnCount;
}

/** Each function returns the `elements` of one kind of block at `top`, and its `height`. */
const BLOCK_BUILDERS = {
  heading: ({ heading }, top, { value }) => ({
    height: 44,
    elements: [createText(heading, { ...value, x: MARGIN_PX, y: top + 36, size: 40, font: 'bold' })],
  }),
  lines: ({ lines }, top, { label }) => ({
    height: lines.length * 42,
    elements: lines.map((line, index) =>
      createText(line, { ...label, x: MARGIN_PX, y: top + 26 + index * 42, size: 28 }),
    ),
  }),
  grid: ({ grid, columnCount = 2, align = 'center', isLabelAbove = false }, top, { label, value }) => ({
    height: Math.ceil(grid.length / columnCount) * 130,
    elements: grid.flatMap(([name, text], index) => {
      const x = getCellX(index % columnCount, columnCount, align);
      const cellTop = top + Math.floor(index / columnCount) * 130;
      const size = columnCount > 2 ? 34 : 46;
      return [
        createText(name, { ...label, x, align, y: cellTop + (isLabelAbove ? 32 : 92), size: 24 }),
        createText(text, { ...value, x, align, y: cellTop + (isLabelAbove ? 86 : 52), size }),
      ];
    }),
  }),
  list: ({ list }, top, style) => ({
    height: list.length * 68,
    elements: list.flatMap(([name, text], index) => {
      const y = top + 42 + index * 68;
      return [
        createText(name, { ...style.label, x: MARGIN_PX, y, size: 29 }),
        createText(text, { ...style.value, x: WIDTH_PX - MARGIN_PX, y, size: 29, align: 'right' }),
        createRule(y + 23, style),
      ];
    }),
  }),
  table: ({ table, align = 'center' }, top, style) => ({
    height: table.length * 56,
    elements: table.flatMap((cells, rowIndex) => {
      const y = top + 36 + rowIndex * 56;
      const textStyle = { ...(rowIndex === 0 ? style.label : style.value), y, size: 25, align };
      const createCell = (text, index) =>
        text === '' ? [] : createText(text, { ...textStyle, x: getCellX(index, cells.length, align) });
      return [...cells.flatMap(createCell), createRule(y + 18, style)];
    }),
  }),
};

function createStatusBar({ theme, value }) {
  return [
    createText('9:41', { ...value, x: 70, y: 62, size: 32, font: 'bold' }),
    createText('5G 87%', { ...value, x: 670, y: 62, size: 28, align: 'right' }),
    createShape('rect', { x: 684, y: 39, width: 50, height: 25, rx: 7, fill: theme.text }),
  ];
}

/** `themeName` is "light" or "dark". `font` is that of the values: "regular", "bold" or "italic". */
export function createScreenshotScene(blocks, { themeName = 'light', font = 'regular' } = {}) {
  const theme = THEMES[themeName];
  const style = { theme, label: { color: theme.muted }, value: { color: theme.text, font } };
  const elements = createStatusBar(style);
  let top = STATUS_BAR_HEIGHT_PX;
  for (const block of blocks) {
    const kind = Object.keys(BLOCK_BUILDERS).find((name) => name in block);
    const built = BLOCK_BUILDERS[kind](block, top, style);
    elements.push(...built.elements);
    top += built.height + BLOCK_GAP_PX;
  }
  const size = { width: WIDTH_PX, height: Math.max(MIN_HEIGHT_PX, top) };
  return { ...size, elements: [createShape('rect', { ...size, fill: theme.background }), ...elements] };
}

/** Returns a PNG of a phone's screen. */
export function drawScreenshot(blocks, options) {
  return renderScene(createScreenshotScene(blocks, options)).png().toBuffer();
}
