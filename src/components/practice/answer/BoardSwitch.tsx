import {t} from '../../../i18n';
import {TextButton} from '../../common/TextButton';
import {useControls} from '../controls/useControls';
import type {ShownParts} from '../controls/view';

interface BoardSwitchProps {
  shown: ShownParts;
  hasOffers: boolean;
}

/** Where the board and the moves take turns, the way from one to the other. */
export function BoardSwitch({shown, hasOffers}: BoardSwitchProps) {
  const {showInput, showMoves} = useControls();
  if (shown.moves && !shown.board) {
    return (
      <TextButton
        icon="pencil"
        label={t('practice.moves.draw')}
        onPress={showInput}
      />
    );
  }
  return (
    hasOffers &&
    shown.board &&
    !shown.moves && (
      <TextButton
        icon="arrowDown"
        label={t('practice.moves.workFirst')}
        onPress={showMoves}
      />
    )
  );
}
