import type {ImageSharing} from '../../src/services';

/** As sharp as a phone's capture. */
const PIXEL_RATIO = 3;

const download: ImageSharing['save'] = async (view, name) => {
  const element: unknown = view.current;
  if (!(element instanceof HTMLElement)) {
    throw new Error('The view is not on the page.');
  }
  const {toPng} = await import('html-to-image');
  const link = document.createElement('a');
  link.href = await toPng(element, {pixelRatio: PIXEL_RATIO});
  link.download = `${name}.png`;
  link.click();
  return 'done';
};

/** A desktop browser has no share sheet, so both calls download the image. */
export const imageSharing: ImageSharing = {save: download, share: download};
