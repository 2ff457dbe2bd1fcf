import type {RefObject} from 'react';
import {Platform, type View} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {ImageOutcome, ImageSharing} from '../src/services';
import {hasCode} from './hasCode';

async function handOn(
  view: RefObject<View | null>,
  options: ShareOptions,
): Promise<ImageOutcome> {
  // On Android a temporary file can land where the share library may not read it.
  const url = await captureRef(view, {format: 'png', result: 'data-uri'});
  try {
    const {success} = await Share.open({
      url,
      type: 'image/png',
      useInternalStorage: true,
      failOnCancel: false,
      ...options,
    });
    return success ? 'done' : 'cancelled';
  } catch (error) {
    // Closing the Files picker rejects, whatever `failOnCancel` says.
    if (hasCode(error, 'CANCELLED')) {
      return 'cancelled';
    }
    throw error;
  }
}

/** The library adds `.png` itself, except on the iOS share sheet. */
export const imageSharing: ImageSharing = {
  share: (view, name) =>
    handOn(view, {filename: Platform.OS === 'ios' ? `${name}.png` : name}),
  // Android has no such picker: it saves through a target on its share sheet.
  save: (view, name) => handOn(view, {filename: name, saveToFiles: true}),
};
