// Renders the scenes in assets/art to the images that the app ships.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ART = 'assets/art';
const OUTPUT = 'assets/scenery';
const SVG_DENSITY = 72;
const PIXEL_RATIO = {phone: 3, tablet: 2, small: 1};

function render(file: string, outputName: string, ratio: number) {
  return sharp(path.join(ART, file), {density: SVG_DENSITY * ratio})
    .webp({quality: 92, smartSubsample: true})
    .toFile(path.join(OUTPUT, `${outputName}.webp`));
}

const files = await readdir(ART);
for (const file of files.filter(name => name.startsWith('scene-'))) {
  const {name} = path.parse(file);
  const ratio = name.endsWith('-wide') ? PIXEL_RATIO.tablet : PIXEL_RATIO.phone;
  await render(file, name, ratio);
  // A full scene takes about 5 MB of memory, which is too much for a thumbnail.
  if (/^scene-\d+$/.test(name)) {
    await render(file, `${name}-small`, PIXEL_RATIO.small);
  }
}

// Home's mountain stays a drawing, because it is framed anew for each window.
const svg = await readFile(path.join(ART, 'home-mountain.svg'), 'utf8');
await writeFile(
  'src/components/home/mountain.generated.json',
  JSON.stringify({svg: svg.replaceAll('\n', '')}),
);
