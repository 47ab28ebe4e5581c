import type { SeededRandom } from '../random';
import { COLORS } from './palette';
import { drawAt, drawCircle, drawRect, fillPath, repeatDrawing, strokePath } from './shapes';
import type { Drawing } from './shapes';

/** Pointed, stepped and bell gables, from the left eave to the right eave. */
const GABLE_PATHS = [
  'l90-72l90 72',
  'h30v-28h30v-28h60v28h30v28h30',
  'q46-4 50-44a40 30 0 0 1 80 0q4 40 50 44',
];

export function drawArch(x: number, y: number, width: number, height: number, color: string) {
  const radius = width / 2;
  return fillPath(`M${x - radius} ${y}v${radius - height}a1 1 0 0 1 ${width} 0V${y}z`, color);
}

export function drawHouse(random: SeededRandom, color: string, windowColor: string): Drawing {
  const floorCount = random.getInteger(2, 3);
  const height = 110 + floorCount * 70 + random.getInteger(0, 30);

  return [
    fillPath(`M-90 0v-${height}${random.pickItem(GABLE_PATHS)}V0z`, color),
    repeatDrawing(floorCount, floor =>
      [-52, 18].map(x => drawRect(x, 26 - height + floor * 70, 34, 46, windowColor, 5)),
    ),
    drawRect(-20, -68, 40, 68, COLORS.dark, 5),
  ];
}

export function drawMill(sailAngleDegrees: number): Drawing {
  const sail = [
    drawRect(4, -190, 44, 150, COLORS.cream),
    strokePath('M4-190h44v150H4M4-152h44M4-115h44M4-78h44', 3, COLORS.wood),
    strokePath('M0 0v-196', 9, COLORS.soil),
  ];
  return [
    fillPath('M-112 0l56-300h112l56 300z', COLORS.brick),
    fillPath('M-64-296q64-110 128 0z', COLORS.dark),
    strokePath('M-140-112h280M-140-138h280M-140-138v26l40 50M140-138v26l-40 50', 7, COLORS.cream),
    drawArch(0, 0, 52, 84, COLORS.dark),
    drawArch(0, -160, 28, 44, COLORS.cream),
    repeatDrawing(4, index => drawAt(0, -305, sail, 1, sailAngleDegrees + index * 90)),
    drawCircle(0, -305, 14, COLORS.yellow),
  ];
}

export function drawPumpingHouse(): Drawing {
  return [
    fillPath('M200 0l12-440h40l12 440z', '#8C4A3C'),
    drawRect(204, -452, 56, 18, COLORS.roof),
    drawRect(-240, -220, 450, 220, COLORS.brick),
    fillPath('M-264-216l80-104h338l80 104z', COLORS.roof),
    fillPath('M-100 0v-250l85-92l85 92V0z', '#C96A4B'),
    drawCircle(-15, -240, 30, COLORS.cream),
    [-170, 140].map(x => [
      drawArch(x, -50, 72, 130, COLORS.cream),
      strokePath(`M${x}-52v-126M${x - 35}-100h70M${x - 35}-140h70`, 4, COLORS.brick),
    ]),
    drawArch(-15, 0, 96, 160, COLORS.dark),
  ];
}

export function drawChapel(): Drawing {
  return [
    drawRect(-90, -170, 340, 170, '#E8C9A0'),
    fillPath('M-90-166v-100h300l60 100z', COLORS.brick),
    drawRect(-210, -320, 130, 320, '#F0E3D0'),
    fillPath('M-224-316l79-170l79 170z', COLORS.roof),
    drawCircle(-145, -255, 32, COLORS.dark),
    strokePath('M-145-276v21l16 9', 5, COLORS.yellow),
    drawArch(-145, 0, 66, 120, COLORS.brick),
    [-15, 80, 175].map(x => drawArch(x, -44, 46, 98, '#5F7F8E')),
  ];
}

export function drawWarehouse(shutterColor: string): Drawing {
  return [
    fillPath('M-190 0v-330l160-140v-24h60v24l160 140V0z', '#7C4336'),
    strokePath('M-190-330l160-140v-24h60v24l160 140', 10, COLORS.cream),
    repeatDrawing(4, floor => [
      drawArch(0, -floor * 108, 86, 94, COLORS.cream),
      drawArch(0, -floor * 108, 72, 86, shutterColor),
    ]),
    repeatDrawing(3, floor =>
      [-118, 118].map(x => [
        drawRect(x - 44, -84 - floor * 108, 88, 56, shutterColor, 4),
        drawRect(x - 20, -84 - floor * 108, 40, 56, COLORS.cream),
      ]),
    ),
  ];
}

export function drawWaterTower(): Drawing {
  return [
    fillPath('M-78 0l16-300h124l16 300z', COLORS.brick),
    fillPath('M-62-280l-40-40v-90h204v90l-40 40z', '#E8C9A0'),
    fillPath('M-116-406l116-86l116 86z', COLORS.teal),
    [-60, 0, 60].map(x => drawArch(x, -336, 26, 48, COLORS.dark)),
    [-130, -205].map(y => drawArch(0, y, 26, 48, COLORS.cream)),
    drawArch(0, 0, 54, 88, COLORS.dark),
  ];
}
