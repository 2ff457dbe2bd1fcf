// Renders each patch's cloth and border. The app adds its words and its emblem.
import sharp from 'sharp';
import {newClimb} from '../src/climb/climber';
import {patchesOf} from '../src/climb/history/patches';
import {
  lookOf,
  PATCH_VIEW_BOX,
  SHAPES,
  type PatchLook,
} from '../src/components/patches/looks';
import {FIXED_COLORS} from '../src/config/palette';

/** Four pixels a unit, which is sharp at the size of a test's result. */
const DENSITY = 4 * 72;
const {dim, white} = FIXED_COLORS;

const RAYS = Array.from({length: 12}, (_, ray) => {
  const corners = [-0.13, 0.13].map(spread => {
    const angle = (ray * Math.PI) / 6 + spread;
    return `L${50 + 70 * Math.sin(angle)} ${42 + 70 * Math.cos(angle)}`;
  });
  return `M50 42${corners.join('')}Z`;
}).join('');

const TWILL = Array.from(
  {length: 66},
  (_, line) => `M${line * 2.6 - 70} 100l70-100`,
).join('');

async function pictureOn({scene}: PatchLook): Promise<string> {
  if (scene === undefined) {
    return `<path d="${RAYS}" fill="${white}" opacity="0.12"/>`;
  }
  const art = `assets/art/scene-${String(scene).padStart(2, '0')}.svg`;
  const png = await sharp(art, {density: DENSITY}).png().toBuffer();
  const address = `data:image/png;base64,${png.toString('base64')}`;
  return `<image href="${address}" x="2" y="-10" width="96" height="81"/>`;
}

async function drawingOf(look: PatchLook): Promise<string> {
  const {cloth, ribbon, thread} = look;
  const outline = `d="${SHAPES[look.shape].outline}"`;
  const stitched = 'stroke-dasharray="1.7 0.7"';
  return `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="${PATCH_VIEW_BOX}" stroke-linejoin="round">
  <clipPath id="shape"><path ${outline}/></clipPath>
  <path ${outline} transform="translate(0 2.5)" stroke="${dim}" stroke-width="7" opacity="0.2"/>
  <g clip-path="url(#shape)">
    <rect width="100" height="100" fill="${cloth}"/>
    ${await pictureOn(look)}
    <rect y="63" width="100" height="37" fill="${ribbon}"/>
    <path d="M0 63H100M0 80H100" stroke="${thread}" stroke-width="1.2" stroke-dasharray="2.6 2"/>
    <path d="${TWILL}" stroke="${dim}" stroke-width="0.6" opacity="0.13"/>
  </g>
  <g fill="none">
    <path ${outline} stroke="${thread}" stroke-width="7.5"/>
    <path ${outline} stroke="${ribbon}" stroke-width="7.5" opacity="0.4"/>
    <path ${outline} stroke="${thread}" stroke-width="6.4" ${stitched}/>
    <path ${outline} stroke="${white}" stroke-width="1.6" ${stitched} opacity="0.4"/>
  </g>
</svg>`;
}

for (const patch of patchesOf(newClimb('anyone', 'Anyone'), '2000-01-01')) {
  const drawing = await drawingOf(lookOf(patch));
  await sharp(Buffer.from(drawing), {density: DENSITY})
    .webp({quality: 92, smartSubsample: true})
    .toFile(`assets/patches/${patch.id}.webp`);
}
