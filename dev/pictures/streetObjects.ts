import type { SeededRandom } from '../random';
import { ACCENT_COLORS, COLORS, HAIR_COLORS, SKIN_COLORS } from './palette';
import { drawCircle, drawRect, fillPath, repeatDrawing, strokePath } from './shapes';
import type { Drawing } from './shapes';

export function drawPerson(random: SeededRandom): Drawing {
  return [
    strokePath('M-14-4l8-56M16-4l-10-56', 13, COLORS.roof),
    drawRect(-21, -122, 42, 70, random.pickItem(ACCENT_COLORS), 18),
    drawCircle(-2, -146, 20, random.pickItem(HAIR_COLORS)),
    drawCircle(2, -140, 16, random.pickItem(SKIN_COLORS)),
  ];
}

export function drawBench(): Drawing {
  return [
    strokePath('M-80 0v-104M80 0v-104', 10, COLORS.dark),
    [-104, -80].map(y => drawRect(-104, y, 208, 17, COLORS.wood, 5)),
    drawRect(-114, -50, 228, 17, COLORS.soil, 5),
  ];
}

export function drawBicycle(color: string): Drawing {
  return [
    [-92, 20].map(x => strokePath(`M${x}-38a1 1 0 0 1 72 0a1 1 0 0 1-72 0`, 6, COLORS.dark)),
    strokePath('M-56-38h50l44-52M-56-38l30-48l20 48M56-38l-26-76', 7, color),
    strokePath('M-26-86l-4-12m-12 0h26M30-114q-4-10-22-6', 7, COLORS.dark),
  ];
}

export function drawLamp(isLit: boolean): Drawing {
  return [
    isLit ? [130, 75].map(radius => drawCircle(0, -270, radius, '#FFD57A30')) : [],
    strokePath('M0 0v-246', 10, COLORS.dark),
    fillPath('M-14-244l-10-46h48l-10 46z', isLit ? '#FFE9A8' : COLORS.stone),
    fillPath('M-32-288l32-24l32 24z', COLORS.dark),
  ];
}

export function drawSwing(): Drawing {
  return [
    [-64, 20].map(x => [
      strokePath(`M${x}-230v170M${x + 44}-230v170`, 4, COLORS.roof),
      drawRect(x - 6, -64, 56, 13, COLORS.yellow, 6),
    ]),
    strokePath('M-150 0l40-232h220l40 232', 15, COLORS.red),
  ];
}

export function drawSlide(): Drawing {
  return [
    strokePath('M-50 0v-240M50 0v-240M-50-40h100M-50-85h100M-50-130h100', 12, COLORS.wood),
    fillPath('M-78-232l78-76l78 76z', COLORS.teal),
    strokePath('M52-134c80 0 70 124 170 124', 22, COLORS.yellow),
  ];
}

export function drawStall(color: string): Drawing {
  return [
    strokePath('M-110 0v-190M110 0v-190', 8, COLORS.soil),
    [COLORS.red, COLORS.leafLight, COLORS.yellow].map((fruitColor, crateIndex) =>
      repeatDrawing(3, index =>
        drawCircle(-90 + crateIndex * 70 + index * 20, -80, 13, fruitColor),
      ),
    ),
    drawRect(-120, -76, 240, 62, COLORS.wood, 4),
    repeatDrawing(7, index =>
      fillPath(`M${-133 + index * 38}-230h38v48a1 1 0 0 1-38 0z`, index % 2 ? COLORS.cream : color),
    ),
  ];
}

export function drawTrafficCone(): Drawing {
  return [
    fillPath('M-38 0l30-124h16l30 124z', '#F07A3A'),
    fillPath('M-26-50l7-30h38l7 30z', COLORS.cream),
    drawRect(-52, -8, 104, 13, COLORS.roof, 4),
  ];
}

export function drawWasteContainer(color: string): Drawing {
  return [
    drawRect(-64, -170, 128, 170, COLORS.roof, 14),
    drawRect(-70, -190, 140, 50, color, 16),
    drawRect(-36, -116, 72, 26, COLORS.stone, 8),
  ];
}

export function drawWasteBag(): Drawing {
  return [
    fillPath('M-44 0q-26-58 36-88l-14-22h44l-14 22q62 30 36 88z', '#2F3742'),
    strokePath('M-10-88h20', 6, COLORS.yellow),
    strokePath('M-30-24q-4-26 16-42', 4, '#FFFFFF30'),
  ];
}

export function drawBookCabinet(random: SeededRandom): Drawing {
  return [
    drawRect(-10, -110, 20, 110, COLORS.soil),
    fillPath('M-90-100v-150l90-56l90 56v150z', COLORS.teal),
    strokePath('M-104-244l104-66l104 66', 14, COLORS.dark),
    drawRect(-74, -240, 148, 126, COLORS.cream, 4),
    [-180, -118].map(shelfY =>
      repeatDrawing(8, index => {
        const height = random.getInteger(36, 54);
        return drawRect(
          -68 + index * 17,
          shelfY - height,
          15,
          height,
          random.pickItem(ACCENT_COLORS),
          2,
        );
      }),
    ),
  ];
}
