import type {ReactNode} from 'react';
import {KEY_TEXT_SCALE} from '../../../config/practice';
import {TextScaleContext, useTextScale} from '../../../hooks/useTextScale';

/** Text in here grows no more than on a key, since its room cannot grow. */
export function FixedRoom({children}: {children: ReactNode}) {
  const scale = Math.min(useTextScale(), KEY_TEXT_SCALE);
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}
