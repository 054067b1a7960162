import { createShape, createText, renderScene } from './scene.js';

const SCREEN_SIZE_PX = 600;
export const LCD_TEXT_COLOR = '#1b2430';

const PHOTO = { width: 1080, height: 1350 };
const BODY = { x: 90, y: 150, width: 900, height: 960, rx: 46 };
const SCREEN = { x: 180, y: 290, width: SCREEN_SIZE_PX, height: SCREEN_SIZE_PX };
const SIDE_BUTTON_TOPS = [372, 474, 576, 678, 780];
const BOTTOM_BUTTON_LEFTS = { Units: 250, Display: 490, Menu: 770 };
const JPEG_QUALITY = 80;

const GRADIENTS = {
  room: ['#cfc6b8', '#6f665c'],
  body: ['#3c3f45', '#17181b'],
  button: ['#7b8088', '#4b4f56'],
  backlight: ['#dcebee', '#b4cbd2'],
};

function createGradient([id, colors]) {
  const stops = colors.map((color, offset) => createShape('stop', { offset, 'stop-color': color }));
  return createShape('linearGradient', { id, x1: 0, y1: 0, x2: 0.35, y2: 1 }, stops);
}

function createButton(bounds) {
  const outline = { ...bounds, rx: bounds.height / 2 };
  return [
    createShape('rect', { ...outline, y: bounds.y + 4, stroke: '#0a0a0c', 'stroke-width': 8 }),
    createShape('rect', { ...outline, fill: 'url(#button)', stroke: '#8d929a', 'stroke-width': 1.5 }),
  ];
}

function createButtons() {
  return [
    ...SIDE_BUTTON_TOPS.flatMap((y) => createButton({ x: 836, y, width: 104, height: 62 })),
    ...Object.entries(BOTTOM_BUTTON_LEFTS).flatMap(([label, x]) => [
      ...createButton({ x, y: 956, width: 170, height: 92 }),
      createText(label, { x: x + 85, y: 1013, size: 33, color: '#f4f5f6', align: 'center' }),
    ]),
  ];
}

function createHousing() {
  return [
    createShape('rect', { ...BODY, y: BODY.y + 34, opacity: 0.55, filter: 'url(#shadow)' }),
    createShape('rect', { x: 465, y: 1150, width: 150, height: 400, fill: 'url(#body)' }),
    createShape('rect', { x: 360, y: 1080, width: 360, height: 130, rx: 34, fill: '#141518' }),
    createShape('rect', { ...BODY, fill: 'url(#body)', stroke: '#585c64', 'stroke-width': 3 }),
    createShape('rect', { x: 180, y: 208, width: 150, height: 10, rx: 5, fill: '#6a6f78' }),
    createShape('rect', { ...SCREEN, rx: 4, stroke: '#0b0c0e', 'stroke-width': 32 }),
    createShape('rect', { ...SCREEN, rx: 4, fill: 'url(#backlight)' }),
  ];
}

/** Returns a JPEG of an unbranded monitor that shows the scene `screen`. */
export function drawMonitor(screen, { tiltDeg = 0 } = {}) {
  const blur = createShape('feGaussianBlur', { stdDeviation: 26 });
  const elements = [
    ...Object.entries(GRADIENTS).map(createGradient),
    createShape('filter', { id: 'shadow' }, [blur]),
    createShape('rect', { ...PHOTO, fill: 'url(#room)' }),
    createShape('g', { transform: `rotate(${tiltDeg} ${PHOTO.width / 2} ${PHOTO.height / 2})` }, [
      ...createHousing(),
      ...createButtons(),
      createShape('g', { transform: `translate(${SCREEN.x} ${SCREEN.y})` }, screen.elements),
    ]),
  ];
  return renderScene({ ...PHOTO, elements })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export function createLcdText(text, style) {
  return createText(text, { color: LCD_TEXT_COLOR, ...style });
}

export function createLcdLines(path, strokeWidth = 2.5) {
  return createShape('path', { d: path, fill: 'none', stroke: LCD_TEXT_COLOR, 'stroke-width': strokeWidth });
}

export function createLcdScene(elements) {
  return { width: SCREEN_SIZE_PX, height: SCREEN_SIZE_PX, elements };
}
