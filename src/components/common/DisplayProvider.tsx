import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import {MAX_TEXT_SCALE} from '../../config/typography';
import {useAppStore} from '../../hooks/useAppStore';
import {IsStillContext} from '../../hooks/useIsStill';
import {IsDarkContext} from '../../hooks/usePalette';
import {useServices} from '../../hooks/useServices';
import {SizesContext, sizesFor} from '../../hooks/useSizes';
import {TextScaleContext} from '../../hooks/useTextScale';

interface DisplayProviderProps {
  children: ReactNode;
}

/** Reanimated's own hook would load all of Reanimated at launch, and never sees a change. */
function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** Supplies the palette, the text scale, the window's sizes and the wish for less motion. */
export function DisplayProvider({children}: DisplayProviderProps) {
  const {accessibility} = useServices();
  const textScale = useSyncExternalStore(
    accessibility.onTextScaleChange,
    accessibility.textScale,
  );
  const systemScheme = useColorScheme();
  const appearance = useAppStore(state => state.settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const {width, height} = useWindowDimensions();
  const sizes = useMemo(() => sizesFor(width, height), [width, height]);
  const isStill = useReducedMotion();
  return (
    <IsDarkContext value={scheme === 'dark'}>
      <TextScaleContext value={Math.min(textScale, MAX_TEXT_SCALE)}>
        <SizesContext value={sizes}>
          <IsStillContext value={isStill}>{children}</IsStillContext>
        </SizesContext>
      </TextScaleContext>
    </IsDarkContext>
  );
}
