import {useMemo, useState} from 'react';
import {describeDrawing} from '../../drawing/describe';
import {focusOf} from '../../drawing/edit/editor';
import type {Sketch} from '../../drawing/edit/types';
import {numberAsMath, pointAsMath} from '../../drawing/numbers';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {useServices} from '../../hooks/useServices';
import {t, type Sentence} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';

const FIRST_GRIP = {index: 0, grip: 0};

function describeChange(key: DrawingKey, sketch: Sketch): Sentence {
  const text = describeDrawing(key, sketch.drawing);
  const held = focusOf(key, sketch).grips[sketch.grip];
  if (!held) {
    return text || t('drawing.spoken.blank');
  }
  const place =
    key.board.kind === 'graph' ? pointAsMath(held, 1) : numberAsMath(held[0]);
  return t('drawing.spoken.holding', {place, text});
}

/** Adds what is held to a drawing, and tells a screen reader of each change. */
export function useSketch(
  key: DrawingKey,
  drawing: Drawing,
  onChange: (drawing: Drawing) => void,
) {
  const {accessibility} = useServices();
  const [held, setHeld] = useState({targets: key.targets, ...FIRST_GRIP});
  const {index, grip} = held.targets === key.targets ? held : FIRST_GRIP;
  const sketch = useMemo(
    () => ({drawing, index, grip}),
    [drawing, index, grip],
  );

  function changeSketch(next: Sketch) {
    setHeld({targets: key.targets, index: next.index, grip: next.grip});
    if (next.drawing !== drawing) {
      onChange(next.drawing);
    }
    accessibility.announce(speakSentence(describeChange(key, next)));
  }

  return [sketch, changeSketch] as const;
}
