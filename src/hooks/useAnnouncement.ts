import {useEffect} from 'react';
import {useServices} from './useServices';

/** Has a screen reader say the text when it appears, and whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const {accessibility} = useServices();
  useEffect(() => {
    if (text) {
      accessibility.announce(text);
    }
  }, [accessibility, text]);
}
