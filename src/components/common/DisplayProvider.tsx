import {useSyncExternalStore, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {MAX_TEXT_SCALE} from '../../config/typography';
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
  const scheme = useColorScheme();
  return (
    <IsDarkContext value={scheme === 'dark'}>
      <TextScaleContext value={Math.min(textScale, MAX_TEXT_SCALE)}>
        {children}
      </TextScaleContext>
    </IsDarkContext>
  );
}
