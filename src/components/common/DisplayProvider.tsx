import {useMemo, useSyncExternalStore, type ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {MAX_TEXT_SCALE} from '../../config/typography';
import {useAppStore} from '../../hooks/useAppStore';
import {IsDarkContext} from '../../hooks/usePalette';
import {useServices} from '../../hooks/useServices';
import {SizesContext, sizesFor} from '../../hooks/useSizes';
import {TextScaleContext} from '../../hooks/useTextScale';

interface DisplayProviderProps {
  children: ReactNode;
}

/** Supplies the palette, the text scale and the window's sizes. */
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
  return (
    <IsDarkContext value={scheme === 'dark'}>
      <TextScaleContext value={Math.min(textScale, MAX_TEXT_SCALE)}>
        <SizesContext value={sizes}>{children}</SizesContext>{' '}
      </TextScaleContext>
    </IsDarkContext>
  );
}
