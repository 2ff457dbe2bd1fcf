import {flipShade, toggleDashes} from '../../../drawing/edit/curve';
import {focusOf, withPart} from '../../../drawing/edit/editor';
import {t} from '../../../i18n';
import {Swatch} from '../Swatch';
import {BoardButton} from './BoardButton';
import type {ControlProps} from './types';

/** A half-plane's two choices: solid or dashed, and which side. */
export function ShadeButtons({drawingKey, sketch, onChange}: ControlProps) {
  const {target, part} = focusOf(drawingKey, sketch);
  if (target.kind !== 'half-plane' || part.kind !== 'curve') {
    return null;
  }
  const {isDashed} = part;
  const style = isDashed ? 'dashed' : 'solid';
  return (
    <>
      <BoardButton
        label={t(`drawing.controls.${style}Spoken`)}
        caption={t(`drawing.controls.${style}`)}
        onPress={() => onChange(withPart(sketch, toggleDashes(part)))}>
        <Swatch pen={{color: 'accent', width: 2.5, isDashed}} shape="line" />
      </BoardButton>
      <BoardButton
        label={t(
          part.inside
            ? 'drawing.controls.shadeOther'
            : 'drawing.controls.shadeOne',
        )}
        caption={t('drawing.controls.shade')}
        icon="contrast"
        disabled={!part.handles}
        onPress={() => onChange(withPart(sketch, flipShade(part)))}
      />
    </>
  );
}
