import { createSeededRandom } from '../random';
import { ACCENT_COLORS, COLORS, HAIR_COLORS, SKIN_COLORS } from './palette';
import { createSvg, drawCircle, drawEllipse, drawRect, fillPath, strokePath } from './shapes';

const AVATAR_SIZE = 256;
const BACKGROUND_COLORS = ['#FFF1CF', '#DFF5E6', '#FFE6DE', '#EAE6FF', '#E1EEFF'];

export type HairStyle = 'short' | 'long' | 'bun';

/** Returns an SVG document. `seed` selects the colours. */
export function drawAvatar(hairStyle: HairStyle, seed: number): string {
  const random = createSeededRandom(seed);
  const skinColor = random.pickItem(SKIN_COLORS);
  const hairColor = random.pickItem(HAIR_COLORS);
  const backHairByStyle = {
    short: [],
    long: drawRect(60, 46, 136, 170, hairColor, 64),
    bun: drawCircle(128, 42, 26, hairColor),
  };

  return createSvg(AVATAR_SIZE, AVATAR_SIZE, [
    drawRect(0, 0, AVATAR_SIZE, AVATAR_SIZE, random.pickItem(BACKGROUND_COLORS)),
    backHairByStyle[hairStyle],
    drawEllipse(128, 268, 96, 76, random.pickItem(ACCENT_COLORS)),
    drawRect(108, 160, 40, 54, skinColor, 20),
    drawEllipse(128, 122, 52, 60, skinColor),
    fillPath('M73 122c-12-96 122-96 110 0q-10-24-26-36q-40 22-72 12z', hairColor),
    [108, 148].map(x => drawCircle(x, 124, 5.5, COLORS.dark)),
    strokePath('M111 150q17 15 34 0', 5, COLORS.dark),
  ]);
}
