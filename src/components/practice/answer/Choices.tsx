import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ChoiceOption} from '../../../course/problem';
import {useActions} from '../../../hooks/useActions';
import {useDraft} from '../../../hooks/useProblem';
import {Overflow} from '../parts/Overflow';
import {ChoiceButton} from './ChoiceButton';

interface ChoicesProps {
  options: ChoiceOption[];
  rightIndex: number;
  isOpen: boolean;
}

export const Choices = memo(function Choices({
  options,
  rightIndex,
  isOpen,
}: ChoicesProps) {
  const {t} = useTranslation();
  const {updateDraft} = useActions();
  const chosenIndex = useDraft(draft => draft.choiceIndex);
  return (
    <Overflow ground="dock">
      <View
        role="radiogroup"
        aria-label={t('practice.choices')}
        style={styles.options}>
        {options.map((option, choiceIndex) => (
          <ChoiceButton
            key={choiceIndex}
            option={option}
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
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
