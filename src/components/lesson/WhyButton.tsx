import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {useHasLargeText} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {Tappable} from '../common/Tappable';
import type {ReadingAction} from './reading';

interface WhyButtonProps {
  /** From 0. */
  step: number;
  isOpen: boolean;
  dispatch(action: ReadingAction): void;
}

export const WhyButton = memo(function WhyButton({
  step,
  isOpen,
  dispatch,
}: WhyButtonProps) {
  const {amberTint} = usePalette();
  const corner = useHasLargeText() ? styles.under : styles.beside;
  const ink = isOpen ? 'amberInk' : 'accent';
  return (
    <Tappable
      aria-label={t('lesson.whyStep', {number: step + 1})}
      aria-expanded={isOpen}
      onPress={() => dispatch({type: 'why', step})}
      style={[styles.button, corner, isOpen && {backgroundColor: amberTint}]}>
      <Icon name="why" color={ink} size={17} />
      <Label variant="caption" weight="medium" color={ink}>
        {t('lesson.why')}
      </Label>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: RADIUS.chip,
  },
  beside: {top: 0},
  under: {bottom: 0},
});
