// Writes the icons of the map pins from the icon font, because a map layer needs images.
const path = require('node:path');

const glyphs = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
const sharp = require('sharp');

const FONT_FILE = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/mapIcons');

const PIXEL_SIZE = 54;
const GLYPH_NAMES = {
  idea: 'bulb-outline',
  place: 'location-outline',
  report: 'warning-outline',
  building: 'business-outline',
};
/** The `background` colour of each palette. */
const COLORS = { light: '#FFFFFF', dark: '#101214' };

async function main() {
  for (const [type, glyphName] of Object.entries(GLYPH_NAMES)) {
    for (const [colorScheme, color] of Object.entries(COLORS)) {
      const text = {
        text: `<span foreground="${color}">&#${glyphs[glyphName]};</span>`,
        font: `Ionicons ${PIXEL_SIZE}`,
        fontfile: FONT_FILE,
        rgba: true,
      };
      await sharp({ text }).toFile(path.join(OUTPUT_DIRECTORY, `${type}-${colorScheme}.png`));
    }
  }
}

void main();
