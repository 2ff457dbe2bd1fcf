import {addPiece, focusOf, nudge} from '../../../drawing/edit/editor';
import {t} from '../../../i18n';
import {BoardButton} from './BoardButton';
import type {ControlProps} from './types';

const SIDEWAYS = [
  {name: 'left', icon: 'arrowLeft', direction: [-1, 0]},
  {name: 'right', icon: 'arrowRight', direction: [1, 0]},
] as const;
const UPRIGHT = [
  {name: 'up', icon: 'arrowUp', direction: [0, 1]},
  {name: 'down', icon: 'arrowDown', direction: [0, -1]},
] as const;

/** The way to answer without drawing: add a piece, pick a grip, move it. */
export function StepButtons({drawingKey, sketch, onChange}: ControlProps) {
  const {target, grips} = focusOf(drawingKey, sketch);
  const grown = addPiece(drawingKey, sketch);
  const arrows =
    drawingKey.board.kind === 'graph' ? [...SIDEWAYS, ...UPRIGHT] : SIDEWAYS;
  // On an empty board, an arrow first adds something to move.
  const start = grips.length === 0 && grown ? grown : sketch;

  const addButton = (
    <BoardButton
      label={t(`drawing.add.${target.kind}`)}
      caption={t('drawing.controls.add')}
      icon="plus"
      disabled={!grown}
      onPress={() => onChange(grown ?? sketch)}
    />
  );
  const switchButton = (
    <BoardButton
      label={t('drawing.controls.switchPoint')}
      caption={t('drawing.controls.switch')}
      icon="repeat"
      disabled={grips.length < 2}
      onPress={() =>
        onChange({...sketch, grip: (sketch.grip + 1) % grips.length})
      }
    />
  );
  // A second interval is optional, so there both buttons must stay.
  const needsBoth = target.kind === 'intervals';

  return (
    <>
      {arrows.map(({name, icon, direction}) => (
        <BoardButton
          key={name}
          label={t(`drawing.controls.${name}`)}
          icon={icon}
          onPress={() => onChange(nudge(drawingKey, start, direction))}
        />
      ))}
      {grown || needsBoth ? addButton : switchButton}
      {needsBoth && switchButton}
    </>
  );
}
