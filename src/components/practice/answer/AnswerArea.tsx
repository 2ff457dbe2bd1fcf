import {useTranslation} from 'react-i18next';
import type {Work} from '../../../climb/work/types';
import {Ask} from '../moves/Ask';
import type {PracticeView, ShownParts} from '../view';
import {AnswerField} from './AnswerField';
import {BoardSwitch} from './BoardSwitch';
import {Choices} from './Choices';

interface AnswerAreaProps {
  work: Work;
  view: PracticeView;
  shown: ShownParts;
  hasOffers: boolean;
}

export function AnswerArea({work, view, shown, hasOffers}: AnswerAreaProps) {
  const {t} = useTranslation();
  const {expected, lead} = work.problem;
  const {field, asking, rejections} = view;
  const isAnswer = field === 'answer';
  if (isAnswer && expected.kind === 'choice') {
    return <Choices {...expected} isOpen={work.status === 'open'} />;
  }
  if (isAnswer && expected.kind === 'drawn') {
    return <BoardSwitch shown={shown} hasOffers={hasOffers} />;
  }
  return (
    <>
      {!isAnswer && (
        <Ask
          sentence={asking?.question?.ask ?? t('practice.fields.askOwnLine')}
        />
      )}
      <AnswerField
        field={field}
        lead={isAnswer ? lead : undefined}
        status={work.status}
        rejection={rejections[field]}
        hasKeypad={shown.keypad}
      />
    </>
  );
}
