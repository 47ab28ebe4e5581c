import type { SeededRandom } from '../random';
import {
  drawFlowers,
  drawGround,
  drawMeadow,
  drawSky,
  drawTerrace,
  drawTree,
  drawWater,
} from './backdrops';
import { drawChapel, drawMill, drawPumpingHouse, drawWaterTower } from './buildings';
import { ACCENT_COLORS, COLORS, LIGHTING } from './palette';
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
import {
  drawBench,
  drawBicycle,
  drawBookCabinet,
  drawPerson,
  drawSlide,
  drawSwing,
} from './streetObjects';

/** Draws `subject` on a meadow between two trees. */
function drawBetweenTrees(random: SeededRandom, subject: Drawing): Drawing {
  return [
    drawMeadow(random, random.pickItem([LIGHTING.day, LIGHTING.day, LIGHTING.sunset])),
    drawAt(600, 645, subject),
    drawAt(random.getInteger(130, 230), 660, drawTree(), 1.4),
    drawAt(random.getInteger(990, 1080), 630, drawTree(), 1.1),
  ];
}

function drawBoat(color: string): Drawing {
  return [
    drawRect(-120, -100, 200, 60, COLORS.cream, 10),
    [-80, -20, 40].map(x => drawCircle(x, -72, 14, COLORS.blue)),
    drawRect(-132, -110, 224, 14, color, 6),
    fillPath('M-190-46h400q-20 52-80 52h-290q-30-10-30-52z', COLORS.dark),
  ];
}

export const LANDSCAPE_SCENES = {
  park: random => [
    drawMeadow(random),
    fillPath('M590 520h50q-60 90 20 150t20 130H400q170-80 120-150t70-130z', COLORS.sand),
    drawEllipse(930, 650, 200, 48, COLORS.water),
    drawAt(430, 550, drawTree()),
    drawAt(820, 565, drawTree(), 1.35),
    drawAt(1080, 550, drawTree(), 0.9),
    drawAt(190, 660, drawTree(), 2),
    drawAt(590, 660, drawPerson(random)),
    drawAt(260, 700, drawFlowers(random, 160)),
  ],
  bench: random => [
    drawSky(random, LIGHTING.sunset),
    drawTerrace(random, 470, 0.6, LIGHTING.sunset),
    drawWater(random, 470),
    drawGround(590, COLORS.grass),
    drawAt(210, 670, drawTree(), 2.1),
    drawAt(620, 670, drawBench(), 1.6),
    drawAt(880, 680, drawFlowers(random, 220)),
  ],
  playground: random => [
    drawMeadow(random),
    drawAt(1080, 570, drawTree(), 1.5),
    drawAt(110, 560, drawTree(), 1.2),
    drawEllipse(600, 650, 500, 78, COLORS.sand),
    drawAt(390, 650, drawSwing(), 1.2),
    drawAt(720, 655, drawSlide(), 1.2),
  ],
  garden: random => [
    drawMeadow(random, LIGHTING.morning),
    repeatDrawing(30, index => drawRect(index * 41, 440, 28, 100, COLORS.cream, 10)),
    drawAt(960, 570, drawTree(), 1.7),
    drawAt(420, 620, drawPerson(random), 1.5),
    [70, 450, 830].map(x =>
      drawAt(x, 620, [drawFlowers(random, 200), drawRect(-6, 0, 212, 44, COLORS.wood, 5)], 1.5),
    ),
  ],
  flowers: random => [
    drawMeadow(random),
    drawAt(random.getInteger(300, 900), 545, drawTree(), 1.5),
    [1, 1.5, 2.2].map((scale, index) =>
      drawAt(0, 570 + index * 105, drawFlowers(random, 1200 / scale), scale),
    ),
  ],
  canal: random => [
    drawSky(random),
    drawTerrace(random, 490, 0.8),
    [150, 560, 1010].map(x => drawAt(x, 495, drawTree(), 0.85)),
    drawGround(490, '#7C4336'),
    drawWater(random, 535),
    drawAt(random.getInteger(520, 700), 660, drawBoat(random.pickItem(ACCENT_COLORS)), 1.1),
  ],
  bridge: random => [
    drawSky(random, LIGHTING.morning),
    drawTerrace(random, 500, 0.75),
    drawWater(random, 500),
    fillPath('M0 660V520q600-150 1200 0v140H850a250 150 0 0 0-500 0z', COLORS.brick),
    strokePath('M850 655a250 148 0 0 0-500 0', 16, COLORS.cream),
    drawAt(600, 446, drawBicycle(COLORS.red), 0.9),
    strokePath('M0 520q600-150 1200 0M0 465q600-150 1200 0', 9, COLORS.dark),
    strokePath('M200 424v54M400 399v54M800 399v54M1000 424v54', 9, COLORS.dark),
  ],
  mill: random => [
    drawBetweenTrees(random, drawMill(random.getInteger(25, 60))),
    drawAt(0, 730, drawFlowers(random, 1200)),
  ],
  pumpingHouse: random => [drawBetweenTrees(random, drawPumpingHouse()), drawWater(random, 685)],
  chapel: random => drawBetweenTrees(random, drawChapel()),
  waterTower: random => drawBetweenTrees(random, drawWaterTower()),
  books: random => drawBetweenTrees(random, drawAt(0, 30, drawBookCabinet(random), 1.55)),
} satisfies Record<string, (random: SeededRandom) => Drawing>;
