import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from './useServices';

/** Keeps the display on for as long as the calling screen is in front. */
export function useScreenAwake(): void {
  const {screenAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      screenAwake.setAwake(true);
      return () => screenAwake.setAwake(false);
    }, [screenAwake]),
  );
}
