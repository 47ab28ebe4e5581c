import type { SeededRandom } from '../random';
import { drawFlowers, drawGround, drawSky, drawTerrace, drawTree } from './backdrops';
import { drawArch, drawWarehouse } from './buildings';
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
  drawBicycle,
  drawLamp,
  drawPerson,
  drawStall,
  drawTrafficCone,
  drawWasteBag,
  drawWasteContainer,
} from './streetObjects';

function drawStreet(random: SeededRandom, baseY: number, scale: number, lighting = LIGHTING.day) {
  return [
    drawSky(random, lighting),
    drawTerrace(random, baseY, scale, lighting),
    drawGround(baseY, COLORS.pavement),
  ];
}

export const STREET_SCENES = {
  street: random => [
    drawStreet(random, 610, 1),
    drawGround(640, COLORS.grass),
    [210, 590, 980].map(x => drawAt(x + random.getInteger(-50, 50), 675, drawTree(), 1.1)),
  ],
  facade: random => [
    drawStreet(random, 660, 1.35, LIGHTING.morning),
    [30, 330, 650, 950].map(x => drawAt(x, 668, drawFlowers(random, 130), 1.5)),
  ],
  evening: random => [
    drawStreet(random, 620, 1, LIGHTING.night),
    drawGround(620, '#2E3550'),
    [240, 600, 960].map(x => drawAt(x, 670, drawLamp(true))),
    drawAt(730, 680, drawPerson(random)),
  ],
  crossing: random => [
    drawStreet(random, 470, 0.75),
    drawGround(510, COLORS.asphalt),
    repeatDrawing(5, index =>
      drawRect(450 - index * 30, 528 + index * 56, 300 + index * 60, 30, COLORS.cream, 3),
    ),
    drawAt(860, 505, [
      strokePath('M0 0v-190', 9, COLORS.roof),
      drawRect(-46, -270, 92, 92, '#1D5FB8', 10),
      fillPath('M-33-194l33-62l33 62z', COLORS.cream),
    ]),
    drawAt(570, 650, drawPerson(random), 1.3),
    drawAt(645, 655, drawPerson(random), 0.85),
  ],
  bicycles: random => [
    drawStreet(random, 540, 0.9, LIGHTING.morning),
    drawGround(670, COLORS.cyclePath),
    random
      .pickItems(ACCENT_COLORS, 4)
      .map((color, index) => drawAt(165 + index * 290, 650, drawBicycle(color), 1.45)),
  ],
  market: random => [
    drawStreet(random, 520, 0.8),
    [COLORS.red, COLORS.teal, COLORS.blue].map((color, index) =>
      drawAt(220 + index * 380, 650, drawStall(color), 1.15),
    ),
    [400, 790, 860].map(x => drawAt(x, 690, drawPerson(random), 1.1)),
  ],
  paving: random => [
    drawStreet(random, 380, 1.1),
    repeatDrawing(5, index =>
      strokePath(`M0 ${410 + index * (50 + index * 10)}h1200`, 4, COLORS.stone),
    ),
    repeatDrawing(13, index =>
      strokePath(`M${index * 100} 382L${index * 200 - 600} 800`, 4, COLORS.stone),
    ),
    fillPath('M460 550h280l24 100H436z', COLORS.soil),
    drawAt(530, 590, drawRect(-75, -40, 150, 80, '#C8C1B4', 5), 1, -16),
    drawAt(690, 600, drawRect(-70, -38, 140, 76, '#EBE5DA', 5), 1, 12),
    drawAt(850, 610, drawTrafficCone(), 1.6),
  ],
  litter: random => [
    drawStreet(random, 540, 1, LIGHTING.morning),
    drawAt(490, 630, drawWasteContainer(COLORS.leaf), 1.3),
    drawAt(700, 630, drawWasteContainer(COLORS.blue), 1.3),
    [330, 420, 620, 800, 890].map(x =>
      drawAt(x, random.getInteger(650, 685), drawWasteBag(), 1.1, random.getInteger(-10, 10)),
    ),
  ],
  puddle: random => [
    drawStreet(random, 500, 0.85, { ...LIGHTING.day, sky: '#B9C7D1', sun: '#B9C7D1' }),
    drawGround(540, COLORS.cyclePath),
    drawEllipse(560, 625, 330, 56, COLORS.water),
    drawEllipse(740, 670, 240, 44, COLORS.water),
    strokePath('M380 620h110M600 650h150M560 600h80', 6, '#FFFFFF90'),
    drawAt(980, 590, drawTrafficCone()),
    repeatDrawing(60, index =>
      strokePath(`M${index * 20} ${random.getInteger(0, 700)}l-10 34`, 3, '#FFFFFFA0'),
    ),
  ],
  underpass: random => [
    drawSky(random, LIGHTING.night),
    drawRect(0, 270, 1200, 380, '#565A72'),
    strokePath('M0 220h1200M0 270h1200', 10, '#1A2038'),
    repeatDrawing(21, index => strokePath(`M${index * 60} 220v50`, 6, '#1A2038')),
    drawArch(600, 650, 440, 320, '#141A2E'),
    drawArch(600, 650, 150, 140, '#3C4C80'),
    drawGround(650, '#2E3550'),
    drawAt(270, 680, drawLamp(true)),
    drawAt(900, 680, drawLamp(false)),
    drawAt(590, 690, drawBicycle(COLORS.yellow)),
  ],
  mural: random => [
    drawStreet(random, 650, 0.9),
    fillPath('M310 650V270l290-150l290 150v380z', '#0F7C7A'),
    drawCircle(600, 340, 115, COLORS.yellow),
    fillPath('M310 650V450q145-130 290 0t290-40v240z', '#E88BB4'),
    fillPath('M310 650V520q145 80 290 0t290 20v110z', '#273560'),
    drawAt(320, 650, drawFlowers(random, 220), 2.5),
    drawAt(950, 695, drawPerson(random), 1.15),
  ],
  warehouse: random => [
    drawStreet(random, 650, 0.85),
    drawAt(600, 650, drawWarehouse(random.pickItem([COLORS.red, COLORS.leafDark, COLORS.blue]))),
    drawAt(900, 685, drawBicycle(COLORS.teal), 0.9),
  ],
} satisfies Record<string, (random: SeededRandom) => Drawing>;
