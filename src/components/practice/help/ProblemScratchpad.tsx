import {useActions} from '../../../hooks/useActions';
import {useStrokes} from '../../../hooks/useProblem';
import {Scratchpad} from '../../scratchpad/Scratchpad';
import {useControls} from '../controls/useControls';

export function ProblemScratchpad() {
  const {setStrokes} = useActions();
  const {closeScratchpad} = useControls();
  return (
    <Scratchpad
      strokes={useStrokes()}
      onChange={setStrokes}
      onClose={closeScratchpad}
    />
  );
}
