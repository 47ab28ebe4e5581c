// Writes the launcher, notification, splash and in-app images from the mark.
const fs = require('node:fs');
const path = require('node:path');

const sharp = require('sharp');

const APP_ASSETS = path.join(__dirname, '../src/assets');
const MARK_FILE = path.join(APP_ASSETS, 'mark.svg');
const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.join(__dirname, '../ios/Nabura/Images.xcassets');

const MARK_SIZE = 96;
const SPLASH_MARK_SIZE = 128;
const APP_MARK_LIGHTNESS = { light: 0, dark: 14 };
const IOS_ICON_BACKGROUND = '#F2FCFA';
const IOS_ICON_MARK_FRACTION = 0.72;

/** Sizes in dp. The mark fits the safe circle: 66 dp in a launcher icon, 192 dp in the splash. */
const ANDROID_DRAWABLES = {
  ic_launcher_foreground: { canvasSize: 108, markSize: 52 },
  ic_notification: { canvasSize: 24, markSize: 23, color: '#FFFFFF' },
  splash_mark: { canvasSize: 288, markSize: SPLASH_MARK_SIZE },
};

const markSvg = fs.readFileSync(MARK_FILE, 'utf8');
const markPaths = [...markSvg.matchAll(/<path fill="(?<fill>#\w+)".* d="(?<data>[^"]+)"/g)].map(
  match => match.groups,
);

/** The houses are widest at the bottom, so the mark is raised to look centred. */
function getMarkTransform(canvasSize, markSize) {
  const scale = markSize / MARK_SIZE;
  const margin = (canvasSize - markSize) / 2;
  return { scale, x: margin, y: margin - 4 * scale };
}

function formatVectorDrawable({ canvasSize, markSize, color }) {
  const { scale, x, y } = getMarkTransform(canvasSize, markSize);
  const paths = markPaths.map(
    ({ fill, data }) =>
      `        <path android:fillColor="${color ?? fill}" android:fillType="evenOdd" android:pathData="${data}" />`,
  );

  return `<!-- Written by scripts/generateIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSize}dp" android:height="${canvasSize}dp"
    android:viewportWidth="${canvasSize}" android:viewportHeight="${canvasSize}">
    <group android:scaleX="${scale.toFixed(4)}" android:scaleY="${scale.toFixed(4)}" android:translateX="${x.toFixed(2)}" android:translateY="${y.toFixed(2)}">
${paths.join('\n')}
    </group>
</vector>
`;
}

function renderMark(canvasSize, markSize) {
  const { scale, x, y } = getMarkTransform(canvasSize, markSize);
  const paths = markPaths.map(
    ({ fill, data }) => `<path fill="${fill}" fill-rule="evenodd" d="${data}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
    <g transform="translate(${x} ${y}) scale(${scale})">${paths.join('')}</g>
  </svg>`;

  return sharp(Buffer.from(svg));
}

/** Each variant has the fields of an asset catalog entry, and its size as `pixelSize`. */
async function writeImageSet(name, variants, renderImage) {
  const directory = path.join(IOS_ASSETS, name);
  fs.mkdirSync(directory, { recursive: true });

  const images = [];
  for (const { pixelSize, ...entry } of variants) {
    const filename = `mark-${pixelSize}.png`;
    await renderImage(pixelSize).toFile(path.join(directory, filename));
    images.push({ filename, ...entry });
  }

  const contents = { images, info: { author: 'xcode', version: 1 } };
  fs.writeFileSync(path.join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

function describeIcon(idiom, points, scale) {
  return { idiom, size: `${points}x${points}`, scale: `${scale}x`, pixelSize: points * scale };
}

async function main() {
  for (const [name, drawable] of Object.entries(ANDROID_DRAWABLES)) {
    const filePath = path.join(ANDROID_RESOURCES, 'drawable', `${name}.xml`);
    fs.writeFileSync(filePath, formatVectorDrawable(drawable));
  }

  const icons = [20, 29, 40, 60]
    .flatMap(points => [describeIcon('iphone', points, 2), describeIcon('iphone', points, 3)])
    .concat(describeIcon('ios-marketing', 1024, 1));
  // The App Store refuses an icon with an alpha channel.
  await writeImageSet('AppIcon.appiconset', icons, size =>
    renderMark(size, size * IOS_ICON_MARK_FRACTION).flatten({ background: IOS_ICON_BACKGROUND }),
  );

  const splashMarks = [1, 2, 3].map(scale => ({
    idiom: 'universal',
    scale: `${scale}x`,
    pixelSize: SPLASH_MARK_SIZE * scale,
  }));
  await writeImageSet('SplashMark.imageset', splashMarks, size => renderMark(size, size));

  for (const [colorScheme, lightness] of Object.entries(APP_MARK_LIGHTNESS)) {
    await renderMark(SPLASH_MARK_SIZE, SPLASH_MARK_SIZE)
      .modulate({ lightness })
      .toFile(path.join(APP_ASSETS, `mark-${colorScheme}.png`));
  }
}

void main();
