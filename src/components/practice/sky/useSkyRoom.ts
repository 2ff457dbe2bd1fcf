import {useCallback} from 'react';
import {SKY_HEIGHT} from '../../../config/practice';
import {useMeasured, type Size} from '../../../hooks/useMeasuredSize';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {sceneShape} from '../../scenery/Scenery';

/** What the sky has room for, and the handler for its `onLayout`. */
export function useSkyRoom() {
  const {belowTopBar} = useScreenEdges();
  const roomIn = useCallback(
    (size: Size) => ({
      ...sceneShape(size),
      fitsTrail: size.height - belowTopBar >= SKY_HEIGHT.trail,
      fitsBadge: size.height - belowTopBar >= SKY_HEIGHT.badge,
    }),
    [belowTopBar],
  );
  return useMeasured(roomIn);
}
