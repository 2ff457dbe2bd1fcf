import {useEffect, useRef} from 'react';
import {TYPING_PAUSE_MS} from '../../config/entry';
import {useServices} from '../../hooks/useServices';
import type {Entry} from '../../typeset/entry/types';
import {speakTyping} from '../../typeset/speech';

/** Has a screen reader say what a field holds, each time the typing pauses. */
export function useTypingEcho(entry: Entry, isTyping: boolean): void {
  const {accessibility} = useServices();
  const known = useRef({entry, isTyping});
  useEffect(() => {
    const before = known.current;
    known.current = {entry, isTyping};
    const isBlankStart = !before.isTyping && entry.row.length === 0;
    if (!isTyping || entry === before.entry || isBlankStart) {
      return undefined;
    }
    const timer = setTimeout(
      () => accessibility.announce(speakTyping(entry)),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [accessibility, entry, isTyping]);
}
