import {useStore} from 'zustand/react';
import type {OpenProblem} from '../../climb/types';
import {helpFor} from '../../climb/work/help';
import {ROOM_FOR_ALL_HEIGHT} from '../../config/practice';
import {useBackOverride} from '../../hooks/useBackOverride';
import {useScreenAwake} from '../../hooks/useScreenAwake';
import {useSizes} from '../../hooks/useSizes';
import {ActionRow} from './ActionRow';
import {AnswerArea} from './answer/AnswerArea';
import {Board} from './answer/Board';
import {FeedbackNote} from './answer/FeedbackNote';
import {ProblemKeypad} from './answer/ProblemKeypad';
import {WorkPage} from './card/WorkPage';
import {ProblemScratchpad} from './help/ProblemScratchpad';
import {RadioBubble} from './help/RadioBubble';
import {WhyNote} from './help/WhyNote';
import {SidewaysLayout} from './layouts/SidewaysLayout';
import {TabletLayout} from './layouts/TabletLayout';
import {UprightLayout} from './layouts/UprightLayout';
import {MovesPanel} from './moves/MovesPanel';
import {useOffers} from './moves/useOffers';
import {ProblemKeyboard} from './ProblemKeyboard';
import {useControls} from './useControls';
import {useWorkAnnouncements} from './useWorkAnnouncements';
import {shownParts} from './view';

interface ProblemViewProps {
  open: OpenProblem;
}

const LAYOUTS = {
  compact: UprightLayout,
  regular: UprightLayout,
  landscape: SidewaysLayout,
  wide: TabletLayout,
};

export function ProblemView({open}: ProblemViewProps) {
  const {id, work} = open;
  const {problem, status} = work;
  const controls = useControls();
  const view = useStore(controls.view);
  const {sizeClass, isTight, height} = useSizes();
  const fitsAll = sizeClass === 'wide' || height >= ROOM_FOR_ALL_HEIGHT;
  const offers = useOffers(work);
  const help = helpFor(work);
  const hasOffers = offers.length > 0;
  const shown = shownParts(work, view, hasOffers, {isTight, fitsAll});
  const Layout = LAYOUTS[sizeClass];

  function backHandler() {
    if (view.isScratching) {
      return controls.closeScratchpad;
    }
    if (shown.radio || shown.why) {
      return controls.closeHelp;
    }
    return view.asking || view.field !== 'answer'
      ? controls.backToAnswer
      : undefined;
  }

  useScreenAwake();
  useBackOverride(backHandler());
  useWorkAnnouncements(open);

  return (
    <ProblemKeyboard open={open} field={view.field}>
      <Layout
        open={open}
        page={
          <WorkPage
            id={id}
            work={work}
            shown={shown}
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
        answer={
          <AnswerArea
            work={work}
            view={view}
            shown={shown}
            hasOffers={hasOffers}
          />
        }
        note={
          <FeedbackNote
            open={open}
            view={view}
            offersSolution={help.showMeHow && !(isTight && shown.keypad)}
          />
        }
        keypad={
          <ProblemKeypad
            problem={problem}
            field={view.field}
            isOpen={shown.keypad}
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
    </ProblemKeyboard>
  );
}
