import {useStore} from 'zustand/react';
import type {OpenProblem} from '../../climb/types';
import {helpFor} from '../../climb/work/help';
import {useBackOverride} from '../../hooks/useBackOverride';
import {useScreenAwake} from '../../hooks/useScreenAwake';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {KeyboardScope} from '../keypad/KeyboardScope';
import {ActionRow} from './ActionRow';
import {AnswerArea} from './answer/AnswerArea';
import {Board} from './answer/Board';
import {FeedbackNote} from './answer/FeedbackNote';
import {ProblemKeypad} from './answer/ProblemKeypad';
import {useNote} from './answer/useNote';
import {WorkPage} from './card/WorkPage';
import {stepBackFrom} from './controls/stepBack';
import {ProblemScratchpad} from './help/ProblemScratchpad';
import {RadioBubble} from './help/RadioBubble';
import {WhyNote} from './help/WhyNote';
import {useArrangement} from './layouts/useArrangement';
import {Ask} from './moves/Ask';
import {MovesPanel} from './moves/MovesPanel';
import {useOffers} from './moves/useOffers';
import {useControls} from './controls/useControls';
import {useWorkAnnouncements} from './useWorkAnnouncements';
import {shownParts, takesTyping} from './controls/view';

interface ProblemViewProps {
  open: OpenProblem;
}

export function ProblemView({open}: ProblemViewProps) {
  const {id, work} = open;
  const {problem, status} = work;
  const controls = useControls();
  const view = useStore(controls.view);
  const {Layout, hasLowKeypad, ...room} = useArrangement(problem);
  const {isTight, fitsAll} = room;
  const offers = useOffers(work);
  const help = helpFor(work);
  const hasOffers = offers.length > 0;
  const shown = shownParts(work, view, hasOffers, room);
  const note = useNote(open, view);
  const offersSolution = help.showMeHow && !(isTight && shown.keypad);
  const ask = view.asking?.question?.ask ?? t('practice.fields.askOwnLine');
  const {hasTwoColumns} = useSizes();
  const isKeypadInTheWay =
    shown.keypad && !fitsAll && !hasTwoColumns && !view.isScratching;
  const makeRoom =
    isKeypadInTheWay && view.field === 'answer'
      ? controls.showMoves
      : undefined;

  useScreenAwake();
  useBackOverride(stepBackFrom(view, shown, !fitsAll, controls));
  useWorkAnnouncements(open, view.keyRefusal);

  return (
    <KeyboardScope
      scene={[
        id,
        status,
        work.steps.length,
        view.field,
        view.isScratching,
      ].join()}
      hasField={takesTyping(work, view)}
      onEdit={controls.edit}
      onEnter={controls.enter}>
      <Layout
        open={open}
        hasSky={shown.sky}
        hasKeypad={shown.keypad}
        onMakeRoom={makeRoom}
        page={
          <WorkPage
            id={id}
            work={work}
            shown={shown}
            onMakeRoom={makeRoom}
            isBrief={
              !fitsAll && (shown.keypad || shown.board || view.isScratching)
            }
          />
        }
        moves={
          shown.moves && (
            <MovesPanel
              open={open}
              offers={offers}
              view={view}
              hasOwnLines={help.ownLines}
            />
          )
        }
        board={
          shown.board &&
          problem.expected.kind === 'drawn' && (
            <Board
              key={id}
              drawingKey={problem.expected}
              isChecked={status !== 'open'}
            />
          )
        }
        help={
          (shown.radio && <RadioBubble work={work} />) ||
          (shown.why && <WhyNote work={work} />)
        }
        ask={view.field !== 'answer' && <Ask sentence={ask} />}
        answer={
          <AnswerArea
            work={work}
            view={view}
            shown={shown}
            hasOffers={hasOffers}
          />
        }
        note={
          (note !== undefined || offersSolution) && (
            <FeedbackNote
              note={note}
              isFramed={problem.expected.kind === 'drawn'}
              offersSolution={offersSolution}
            />
          )
        }
        keypad={
          <ProblemKeypad
            problem={problem}
            field={view.field}
            isOpen={shown.keypad}
            isLow={hasLowKeypad}
            canHide={!fitsAll}
          />
        }
        actions={
          <ActionRow
            id={id}
            problem={problem}
            mode={work.mode}
            isOpen={status === 'open'}
            field={view.field}
            isRadioOn={shown.radio}
            isWhyOn={shown.why}
          />
        }
        scratchpad={view.isScratching && <ProblemScratchpad />}
      />
    </KeyboardScope>
  );
}
