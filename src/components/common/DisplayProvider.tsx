import {useSyncExternalStore, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {MAX_TEXT_SCALE} from '../../config/typography';
import {useAppStore} from '../../hooks/useAppStore';
import {IsDarkContext} from '../../hooks/usePalette';
import {useServices} from '../../hooks/useServices';
import {TextScaleContext} from '../../hooks/useTextScale';

interface DisplayProviderProps {
  children: ReactNode;
}

/** Supplies the palette and the text scale. */
export function DisplayProvider({children}: DisplayProviderProps) {
  const {accessibility} = useServices();
  const textScale = useSyncExternalStore(
    accessibility.onTextScaleChange,
    accessibility.textScale,
  );
  const systemScheme = useColorScheme();
  const appearance = useAppStore(state => state.settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <IsDarkContext value={scheme === 'dark'}>
      <TextScaleContext value={Math.min(textScale, MAX_TEXT_SCALE)}>
        {children}
      </TextScaleContext>
    </IsDarkContext>
  );
}
