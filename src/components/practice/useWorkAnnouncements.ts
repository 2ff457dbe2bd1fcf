import {useEffect, useRef} from 'react';
import type {OpenProblem} from '../../climb/types';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServices} from '../../hooks/useServices';
import {say, type Message} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {speakNews} from './news';

/** Has a screen reader say each new problem, line, verdict and refused key, once. */
export function useWorkAnnouncements(
  open: OpenProblem,
  keyRefusal?: Message,
): void {
  const {accessibility} = useServices();
  const told = useRef<OpenProblem>(undefined);
  useEffect(() => {
    const news = speakNews(open, told.current);
    told.current = open;
    if (news) {
      accessibility.announce(news);
    }
  }, [accessibility, open]);
  useAnnouncement(keyRefusal && speakSentence(say(keyRefusal)));
}
