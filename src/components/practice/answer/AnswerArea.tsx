import type {Work} from '../../../climb/work/types';
import {FixedRoom} from '../parts/FixedRoom';
import type {PracticeView, ShownParts} from '../controls/view';
import {AnswerField} from './AnswerField';
import {BoardSwitch} from './BoardSwitch';
import {Choices} from './Choices';
import {Nudge} from './Nudge';

interface AnswerAreaProps {
  work: Work;
  view: PracticeView;
  shown: ShownParts;
  hasOffers: boolean;
}

export function AnswerArea({work, view, shown, hasOffers}: AnswerAreaProps) {
  const {expected, lead} = work.problem;
  const {field, rejections} = view;
  const isAnswer = field === 'answer';
  if (isAnswer && expected.kind === 'choice') {
    return <Choices {...expected} isOpen={work.status === 'open'} />;
  }
  if (isAnswer && expected.kind === 'drawn') {
    return (
      <FixedRoom>
        <BoardSwitch shown={shown} hasOffers={hasOffers} />
      </FixedRoom>
    );
  }
  const rejection = rejections[field];
  return (
    <Nudge cause={rejection?.mark === 'wrong' ? rejection : undefined}>
      <AnswerField
        field={field}
        lead={isAnswer ? lead : undefined}
        status={work.status}
        rejection={rejection}
        hasKeypad={shown.keypad}
      />
    </Nudge>
  );
}
