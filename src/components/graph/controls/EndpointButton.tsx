import {focusOf, withPart} from '../../../drawing/edit/editor';
import {endpointAt, toggleEndpoint} from '../../../drawing/edit/intervals';
import {t} from '../../../i18n';
import {inkOf} from '../../common/Lipped';
import {Swatch} from '../Swatch';
import {BoardButton} from './BoardButton';
import type {ControlProps} from './types';

/** Opens or closes the held end of a ray or a segment. */
export function EndpointButton({drawingKey, sketch, onChange}: ControlProps) {
  const {part} = focusOf(drawingKey, sketch);
  if (part.kind !== 'intervals') {
    return null;
  }
  const end = endpointAt(part, sketch.grip);
  const style = end && !end.isClosed ? 'open' : 'closed';
  return (
    <BoardButton
      label={t(`drawing.controls.${style}Spoken`)}
      caption={t(`drawing.controls.${style}`)}
      disabled={!end}
      onPress={() =>
        onChange(withPart(sketch, toggleEndpoint(part, sketch.grip)))
      }>
      <Swatch
        pen={{color: inkOf('chip', !end), width: 2}}
        shape={style === 'open' ? 'ring' : 'dot'}
      />
    </BoardButton>
  );
}
