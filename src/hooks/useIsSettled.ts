import {useEffect, useState} from 'react';
import {DOUBLE_TAP_MS} from '../config/practice';

/** False for the length of a double tap, at first and whenever `scene` changes. */
export function useIsSettled(scene: string): boolean {
  const [settledScene, setSettledScene] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledScene(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);
  return scene === settledScene;
}
