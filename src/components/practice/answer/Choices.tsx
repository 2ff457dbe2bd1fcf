import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GIVES_WAY} from '../../../config/practice';
import type {ChoiceOption} from '../../../course/problem';
import {useActions} from '../../../hooks/useActions';
import {useDraft} from '../../../hooks/useProblem';
import {useHasLargeText} from '../../../hooks/useTextScale';
import {t} from '../../../i18n';
import {plainSentence} from '../../../typeset/sentence';
import {Overflow} from '../../common/Overflow';
import {ChoiceButton} from './ChoiceButton';

interface ChoicesProps {
  options: ChoiceOption[];
  rightIndex: number;
  isOpen: boolean;
}

const MOST_LETTERS_IN_HALF_A_ROW = 13;

function fitsHalfARow(
  {text = '', figure}: ChoiceOption,
  hasLargeText: boolean,
) {
  if (figure) return figure.kind !== 'table';
  return (
    !hasLargeText && plainSentence(text).length <= MOST_LETTERS_IN_HALF_A_ROW
  );
}

export const Choices = memo(function Choices({
  options,
  rightIndex,
  isOpen,
}: ChoicesProps) {
  const {updateDraft} = useActions();
  const chosenIndex = useDraft(draft => draft.choiceIndex);
  const hasLargeText = useHasLargeText();
  const arePaired = options.every(option => fitsHalfARow(option, hasLargeText));
  return (
    <Overflow ground="dock" style={styles.list}>
      <View
        role="radiogroup"
        aria-label={t('practice.choices')}
        style={styles.options}>
        {options.map((option, choiceIndex) => (
          <ChoiceButton
            key={choiceIndex}
            option={option}
            isPaired={arePaired}
            isChosen={choiceIndex === chosenIndex}
            isRight={isOpen ? undefined : choiceIndex === rightIndex}
            onPress={() => updateDraft({choiceIndex})}
          />
        ))}
      </View>
    </Overflow>
  );
});

const styles = StyleSheet.create({
  // Options give way before the verdict under them does.
  list: {flexShrink: GIVES_WAY.second},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
