import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** While there is a handler, Android's back button calls it and leaves the screen open. */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (onBack && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onBack();
        }
      }),
    [navigation, onBack],
  );
}
