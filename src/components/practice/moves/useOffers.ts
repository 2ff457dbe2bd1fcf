import {useState} from 'react';
import {offersFor} from '../../../climb/work/offers';
import type {Offer, Work} from '../../../climb/work/types';

const NO_OFFERS: Offer[] = [];

/** The moves for the newest line, worked out once however often it is hinted or checked. */
export function useOffers(work: Work): Offer[] {
  const [known] = useState(() => new WeakMap<Work['steps'], Offer[]>());
  if (work.status !== 'open') {
    return NO_OFFERS;
  }
  const offers = known.get(work.steps) ?? offersFor(work);
  known.set(work.steps, offers);
  return offers;
}
