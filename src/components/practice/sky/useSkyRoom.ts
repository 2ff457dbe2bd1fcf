import {useCallback} from 'react';
import type {Work} from '../../../climb/work/types';
import {SKY_HEIGHT} from '../../../config/practice';
import {useMeasured, type Size} from '../../../hooks/useMeasuredSize';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {sceneShape} from '../../scenery/Scenery';

/** What the sky has room for above some work, and the props that measure it. */
export function useSkyRoom(work: Work) {
  const {belowTopBar} = useScreenEdges();
  const roomIn = useCallback(
    (size: Size) => ({
      ...sceneShape(size),
      fitsTrail: size.height - belowTopBar >= SKY_HEIGHT.trail,
      fitsBadge: size.height - belowTopBar >= SKY_HEIGHT.badge,
    }),
    [belowTopBar],
  );
  return useMeasured(roomIn, work);
}
