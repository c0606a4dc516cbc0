// Draws both phones' launcher icons and launch pictures from src/assets/mark.svg.
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {chromiumPath} from '../../test/browser/support/chromium';

interface Picture {
  path: string;
  pixels: number;
  /** CSS over the mark, whose two parts are #ground and #glyph. */
  style: string;
}

const SQUARE = '#ground {rx: 0}';
const NO_GROUND = '#ground {display: none}';
const NO_GLYPH = '#glyph {display: none}';
const WHITE = 'svg {filter: brightness(0) invert(1)}';
const glyph = (scale: number): string => `${NO_GROUND} svg {scale: ${scale}}`;

/** Keeps the glyph in the middle 66 of 108 dp, which no launcher's mask cuts. */
const ADAPTIVE = 0.63;

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_RESOURCES = [
  {type: 'mipmap', name: 'ic_launcher', dp: 48, style: 'svg {scale: 0.92}'},
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    dp: 108,
    style: SQUARE + NO_GLYPH,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    dp: 108,
    style: glyph(ADAPTIVE),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    dp: 108,
    style: glyph(ADAPTIVE) + WHITE,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    dp: 24,
    style: glyph(1.3) + WHITE,
  },
  {type: 'drawable', name: 'launch_mark', dp: 288, style: glyph(ADAPTIVE)},
];

const IOS = 'ios/Masma/Images.xcassets';
const PICTURES: Picture[] = [
  ...Object.entries(DENSITIES).flatMap(([density, factor]) =>
    ANDROID_RESOURCES.map(({type, name, dp, style}) => ({
      path: `android/app/src/main/res/${type}-${density}/${name}.png`,
      pixels: dp * factor,
      style,
    })),
  ),
  {path: 'android/play-store-icon.png', pixels: 512, style: SQUARE},
  {path: `${IOS}/AppIcon.appiconset/icon.png`, pixels: 1024, style: SQUARE},
  {
    path: `${IOS}/AppIcon.appiconset/icon-dark.png`,
    pixels: 1024,
    style: NO_GROUND,
  },
  {
    path: `${IOS}/AppIcon.appiconset/icon-tinted.png`,
    pixels: 1024,
    style: `${NO_GROUND} svg {background: black; filter: grayscale(1)}`,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    pixels: 192 * scale,
    style: NO_GROUND,
  })),
];

async function main(): Promise<void> {
  const mark = readFileSync('src/assets/mark.svg', 'utf8');
  const browser = await chromium.launch({executablePath: chromiumPath()});
  try {
    const page = await browser.newPage();
    for (const {path, pixels, style} of PICTURES) {
      await page.setViewportSize({width: pixels, height: pixels});
      await page.setContent(
        `<style>body {margin: 0} svg {display: block} ${style}</style>${mark}`,
      );
      await page.screenshot({path, omitBackground: true});
    }
  } finally {
    await browser.close();
  }
  console.log(`Drew ${PICTURES.length} pictures into android/ and ios/.`);
}

main();
