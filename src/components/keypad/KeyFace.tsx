import type {ColorName} from '../../config/palette';
import {KEY_TEXT_SCALE} from '../../config/practice';
import {t} from '../../i18n';
import {
  isPhraseKey,
  JOINING_WORDS,
  keyLabel,
  symbolOf,
  type Key,
} from '../../typeset/entry/keys';
import type {Cell} from '../../typeset/entry/pages';
import {Icon, type IconName} from '../common/Icon';
import {Label} from '../common/Label';
import {MathView} from '../math/MathView';
import {OperationView} from '../math/OperationView';
import {SHAPE_PATHS, ShapeIcon} from './ShapeIcon';

interface KeyFaceProps {
  cell: Cell;
  color: ColorName;
}

const ICON_FACES: Record<Key, IconName> = {
  left: 'arrowLeft',
  right: 'arrowRight',
  delete: 'backspace',
};

const IN_TEXT_FACE = /^[\d.,;%+±×÷=()-]$/;
const TIMES_TEN = {sign: '×', math: '10^n'} as const;

export function KeyFace({cell, color}: KeyFaceProps) {
  const ink = {color, maxScale: KEY_TEXT_SCALE};
  if (
    typeof cell !== 'string' ||
    isPhraseKey(cell) ||
    JOINING_WORDS.includes(cell)
  ) {
    return (
      <Label variant="key" size={15} centered {...ink}>
        {typeof cell === 'string'
          ? keyLabel(cell)
          : t(`keypad.pages.${cell.turnTo}.face`)}
      </Label>
    );
  }
  const symbol = symbolOf(cell);
  if (IN_TEXT_FACE.test(symbol)) {
    return (
      <Label variant="key" {...ink}>
        {symbol.replace('-', '−')}
      </Label>
    );
  }
  const icon = ICON_FACES[cell];
  if (icon) {
    return <Icon name={icon} color={color} />;
  }
  const path = SHAPE_PATHS[cell];
  if (path) {
    return <ShapeIcon path={path} color={color} />;
  }
  if (cell === 'times-ten') {
    return <OperationView operation={TIMES_TEN} size={17} {...ink} />;
  }
  return <MathView math={symbol} size={24} {...ink} />;
}
