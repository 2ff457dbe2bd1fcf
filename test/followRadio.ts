import {print} from '../src/algebra/syntax/print';
import {advance} from '../src/climb/work/advance';
import {offersFor} from '../src/climb/work/offers';
import {placeOf} from '../src/climb/work/place';
import type {Offer, Work} from '../src/climb/work/types';
import {givesAnswerAway} from '../src/climb/work/veil';

export interface AdvisedMove {
  offer: Offer;
  reply?: string;
}

function offerWhere(
  work: Work,
  test: (source: Offer['source']) => boolean,
): Offer {
  const offer = offersFor(work).find(({source}) => test(source));
  if (!offer) throw new Error('The move that Radio advises is not on offer.');
  return offer;
}

/** The chip that Radio points to, with the reply to its question. */
export function advisedMove(work: Work): AdvisedMove | undefined {
  const place = placeOf(work);
  if (place.kind === 'opening') {
    const offer = offerWhere(work, source => source.kind === 'opening');
    return {offer, reply: offer.question && place.start};
  }
  if (place.kind !== 'line') return undefined;
  const isLeftToType =
    givesAnswerAway(work.problem, place.next.result) &&
    offersFor(work).length === 0;
  if (isLeftToType) return undefined;
  const {move} = place.next;
  const offer = offerWhere(
    work,
    source =>
      source.kind === 'rule' &&
      JSON.stringify(source.move) === JSON.stringify(move),
  );
  if (offer.question?.kind === 'option') return {offer, reply: move.option};
  return {offer, reply: offer.question && move.operand && print(move.operand)};
}

/** The work as it stands at first, and after each move that Radio advises. */
export function followRadio(work: Work): Work[] {
  const move = advisedMove(work);
  if (!move) return [work];
  const next = advance(work, {type: 'move', ...move});
  if (next.steps.length === work.steps.length) {
    throw new Error(
      `"${move.offer.label}" was refused: ${next.feedback?.text}`,
    );
  }
  return [work, ...followRadio(next)];
}
