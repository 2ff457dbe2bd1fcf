import {Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {imageSharing} from './imageSharing';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const view = {current: {}};

/** Names files and reports a cancel as RNShare.mm, ShareFile.java and index.tsx do. */
function openSheetOn(os, {cancels = false} = {}) {
  const files = [];
  Platform.OS = os;
  Share.open.mockImplementation(async options => {
    const isPicker = os === 'ios' && options.saveToFiles;
    const isReadable =
      options.url.startsWith('data:image/png') && options.useInternalStorage;
    if (os === 'android' && !isReadable) {
      throw new Error('Failed to find configured root');
    }
    if (cancels && isPicker) {
      throw Object.assign(new Error('CANCELLED'), {code: 'CANCELLED'});
    }
    if (cancels && (options.failOnCancel ?? true)) {
      throw new Error('User did not share');
    }
    const addsExtension = isPicker || os === 'android';
    files.push(addsExtension ? `${options.filename}.png` : options.filename);
    return {success: !cancels};
  });
  return files;
}

beforeEach(() => {
  captureRef.mockImplementation(async (_view, {format, result}) =>
    result === 'data-uri' ? `data:image/${format};base64,AA==` : 'file:///a',
  );
});

describe.each([
  ['ios', 'share'],
  ['ios', 'save'],
  ['android', 'share'],
  ['android', 'save'],
])('on %s, %s', (os, way) => {
  test('hands on a PNG with one extension', async () => {
    const files = openSheetOn(os);
    await expect(imageSharing[way](view, 'summit')).resolves.toBe('done');
    expect(files).toEqual(['summit.png']);
  });

  test('takes a cancel quietly', async () => {
    openSheetOn(os, {cancels: true});
    await expect(imageSharing[way](view, 'summit')).resolves.toBe('cancelled');
  });
});

test('a failed capture or share rejects', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));
  await expect(imageSharing.share(view, 'summit')).rejects.toThrow(
    'activityError',
  );
  captureRef.mockRejectedValue(new Error('no view'));
  await expect(imageSharing.save(view, 'summit')).rejects.toThrow('no view');
});
