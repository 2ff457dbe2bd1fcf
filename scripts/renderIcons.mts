// Renders both phones' icons and launch marks from assets/art.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Upslope/Images.xcassets';
const ANDROID_RATIOS = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_RATIOS = [2, 3];

/** As wide as the mark on the app's first frame, in the square that Android asks for. */
const LAUNCH = {width: 122, side: 288};

function iconWithBleed(side: number, hiddenLayer?: 'sky' | 'mountain') {
  const stylesheet = hiddenLayer && `#${hiddenLayer} {display: none}`;
  return sharp('assets/art/app-icon.svg', {svg: {stylesheet}}).resize(side);
}

/** With no alpha channel, which the App Store refuses. */
function squareIcon(side: number) {
  const bleed = side / 4;
  return iconWithBleed(side + 2 * bleed)
    .extract({left: bleed, top: bleed, width: side, height: side})
    .removeAlpha();
}

/** A mark in the middle of a clear square. */
function padded(mark: string, width: number, side: number) {
  const margin = Math.round((side - width) / 2);
  const inner = side - 2 * margin;
  const background = 'transparent';
  return sharp(`assets/art/${mark}.svg`)
    .resize(inner, inner, {fit: 'contain', background})
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background,
    });
}

async function save(file: string, image: Sharp) {
  await mkdir(path.dirname(file), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(`${file}.png`);
}

for (const [density, ratio] of Object.entries(ANDROID_RATIOS)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  const drawable = `${ANDROID}/drawable-${density}`;
  const layer = 108 * ratio;
  await save(launcher, squareIcon(48 * ratio));
  await save(`${launcher}_background`, iconWithBleed(layer, 'mountain'));
  await save(`${launcher}_foreground`, iconWithBleed(layer, 'sky'));
  await save(`${launcher}_monochrome`, padded('mark-white', 48 * ratio, layer));
  await save(
    `${drawable}/ic_notification`,
    padded('mark-white', 22 * ratio, 24 * ratio),
  );
  await save(
    `${drawable}/launch_mark`,
    padded('mark', LAUNCH.width * ratio, LAUNCH.side * ratio),
  );
}

await save(`${IOS}/AppIcon.appiconset/AppIcon`, squareIcon(1024));
for (const ratio of IOS_RATIOS) {
  await save(
    `${IOS}/LaunchMark.imageset/LaunchMark@${ratio}x`,
    padded('mark', LAUNCH.width * ratio, LAUNCH.side * ratio),
  );
}
