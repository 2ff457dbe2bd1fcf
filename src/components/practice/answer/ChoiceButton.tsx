import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import type {ChoiceOption} from '../../../course/problem';
import {describeOption} from '../../../course/prompt';
import {usePalette} from '../../../hooks/usePalette';
import {t} from '../../../i18n';
import {speakSentence} from '../../../typeset/sentence';
import {ResultMark} from '../../common/ResultMark';
import {Tappable} from '../../common/Tappable';
import {FigureView} from '../../figure/FigureView';
import {FIELD_TONES} from '../../keypad/EntryField';
import {SentenceView} from '../../math/SentenceView';

interface ChoiceButtonProps {
  option: ChoiceOption;
  /** Whether it takes half of a row. */
  isPaired: boolean;
  isChosen: boolean;
  /** Known only after Check. */
  isRight?: boolean;
  onPress(): void;
}

function toneOf(isChosen: boolean, isRight?: boolean) {
  if (isRight) {
    return FIELD_TONES.correct;
  }
  if (!isChosen) {
    return FIELD_TONES.idle;
  }
  return isRight === false ? FIELD_TONES.wrong : FIELD_TONES.active;
}

export function ChoiceButton({
  option,
  isPaired,
  isChosen,
  isRight,
  onPress,
}: ChoiceButtonProps) {
  const palette = usePalette();
  const {border, fill} = toneOf(isChosen, isRight);
  const isChecked = isRight !== undefined;
  const standsOut = isChosen || isRight;
  const isTile = isPaired && option.figure !== undefined;
  const spoken = speakSentence(describeOption(option));
  const look = {
    borderColor: palette[standsOut ? border : 'divider'],
    backgroundColor: palette[fill],
  };
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={
        isRight ? t('practice.rightChoice', {option: spoken}) : spoken
      }
      disabled={isChecked}
      onPress={onPress}
      style={[
        styles.option,
        isTile ? styles.tile : styles.row,
        isPaired ? styles.half : styles.whole,
        look,
      ]}>
      <View style={isTile ? styles.corner : styles.bullet}>
        {isChecked && standsOut ? (
          <ResultMark isRight={isRight} size={22} isDecorative />
        ) : (
          <View
            style={[
              styles.dot,
              isChosen && styles.chosenDot,
              {borderColor: palette[border], backgroundColor: palette.card},
            ]}
          />
        )}
      </View>
      {option.figure && (
        <View aria-hidden style={!isTile && styles.beside}>
          <FigureView figure={option.figure} isCompact />
        </View>
      )}
      {option.text !== undefined && (
        <SentenceView sentence={option.text} size={17} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {flexGrow: 1, borderWidth: 2, borderRadius: RADIUS.chip},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 5,
  },
  tile: {justifyContent: 'center', padding: 6},
  whole: {width: '100%'},
  half: {flexBasis: '45%', maxWidth: '50%'},
  beside: {flex: 1},
  bullet: {width: 22},
  corner: {position: 'absolute', top: 2, left: 2, zIndex: 1},
  dot: {width: 20, height: 20, borderRadius: 10, borderWidth: 2},
  chosenDot: {borderWidth: 6},
});
