import type { SeededRandom } from '../random';
import { drawHouse } from './buildings';
import { ACCENT_COLORS, COLORS, FACADE_COLORS, LIGHTING } from './palette';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  repeatDrawing,
  strokePath,
} from './shapes';
import type { Drawing } from './shapes';

export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 800;

const NIGHT_FACADE_COLORS = ['#4A3A55', '#5A5670', '#364C6B', '#6A4C55', '#41405F', '#56485E'];

export function drawSky(random: SeededRandom, lighting = LIGHTING.day): Drawing {
  const cloud = fillPath(
    'M-90 0a26 26 0 0 1 20-46a46 46 0 0 1 86-12a34 34 0 0 1 54 20a19 19 0 0 1 0 38z',
    lighting.cloud,
  );
  return [
    drawRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT, lighting.sky),
    drawCircle(random.getInteger(820, 1060), random.getInteger(150, 210), 62, lighting.sun),
    drawAt(random.getInteger(120, 330), random.getInteger(170, 230), cloud),
    drawAt(random.getInteger(560, 760), random.getInteger(90, 140), cloud, 0.7),
  ];
}

/** Fills the scene from `y` to the bottom. */
export function drawGround(y: number, color: string): Drawing {
  return drawRect(0, y, SCENE_WIDTH, SCENE_HEIGHT - y, color);
}

export function drawTerrace(
  random: SeededRandom,
  baseY: number,
  scale = 1,
  lighting = LIGHTING.day,
): Drawing {
  const colors = lighting === LIGHTING.night ? NIGHT_FACADE_COLORS : FACADE_COLORS;
  const shuffledColors = random.pickItems(colors, colors.length);
  const firstX = random.getInteger(-40, 50);

  return [...shuffledColors, ...shuffledColors].map((color, index) =>
    drawAt(firstX + index * 179 * scale, baseY, drawHouse(random, color, lighting.window), scale),
  );
}

export function drawMeadow(random: SeededRandom, lighting = LIGHTING.day): Drawing {
  return [
    drawSky(random, lighting),
    repeatDrawing(13, index =>
      drawCircle(index * 100, 520, random.getInteger(60, 115), COLORS.hill),
    ),
    drawGround(520, COLORS.grass),
  ];
}

export function drawWater(random: SeededRandom, y: number): Drawing {
  return [
    drawGround(y, COLORS.water),
    repeatDrawing(14, index =>
      strokePath(
        `M${index * 88} ${random.getInteger(y + 25, 780)}h${random.getInteger(30, 80)}`,
        6,
        '#FFFFFF70',
      ),
    ),
  ];
}

export function drawTree(): Drawing {
  return [
    drawEllipse(0, 0, 50, 8, '#00000014'),
    drawRect(-8, -90, 16, 90, COLORS.soil),
    drawCircle(0, -160, 66, COLORS.leaf),
    drawCircle(-44, -122, 45, COLORS.leafLight),
    drawCircle(44, -126, 43, COLORS.leafDark),
  ];
}

/** A strip of flowers that extends `width` to the right of its origin. */
export function drawFlowers(random: SeededRandom, width: number): Drawing {
  return repeatDrawing(Math.round(width / 22), index => {
    const height = random.getInteger(24, 68);
    return drawAt(index * 22 + 10, 0, [
      strokePath(`M0 0v-${height}M0-6l10-12`, 4, COLORS.leafDark),
      drawCircle(0, -height, 11, random.pickItem(ACCENT_COLORS)),
      drawCircle(0, -height, 4, COLORS.cream),
    ]);
  });
}
