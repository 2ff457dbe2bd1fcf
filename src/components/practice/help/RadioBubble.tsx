import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {HINT_LEVELS} from '../../../climb/work/help';
import {hintsFor} from '../../../climb/work/radio';
import type {Work} from '../../../climb/work/types';
import {FIXED_COLORS} from '../../../config/palette';
import {RADIUS} from '../../../config/spacing';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {usePalette} from '../../../hooks/usePalette';
import {useSizes} from '../../../hooks/useSizes';
import {useHasLargeText} from '../../../hooks/useTextScale';
import {t} from '../../../i18n';
import {speakSentence} from '../../../typeset/sentence';
import {Icon} from '../../common/Icon';
import {Label} from '../../common/Label';
import {Tappable} from '../../common/Tappable';
import {MathView} from '../../math/MathView';
import {SentenceView} from '../../math/SentenceView';
import {CornerButton} from '../parts/CornerButton';
import {Overflow} from '../../common/Overflow';
import {Entrance} from '../parts/Entrance';
import {useControls} from '../controls/useControls';
import {Handset} from './Handset';

interface RadioBubbleProps {
  work: Work;
}

const NARROWEST_WITH_HANDSET = 360;

export const RadioBubble = memo(function RadioBubble({work}: RadioBubbleProps) {
  const {callRadio, closeHelp} = useControls();
  const backgroundColor = usePalette().radio;
  const {width} = useSizes();
  const hasHandset = !useHasLargeText() && width >= NARROWEST_WITH_HANDSET;
  const level = work.hintLevel;
  const hints = hintsFor(work);
  const {text, line} = hints[level - 1] ?? hints[0];
  useAnnouncement(speakSentence(line ? `${text} \`${line}\`` : text));
  return (
    <View
      role="group"
      aria-label={t('practice.hint.name')}
      style={styles.radio}>
      {hasHandset && (
        <View style={styles.handset}>
          <Handset />
        </View>
      )}
      <Entrance motion="radio" style={[styles.bubble, {backgroundColor}]}>
        {hasHandset && <View style={[styles.tail, {backgroundColor}]} />}
        <View style={styles.header}>
          <Label
            variant="overline"
            color="amber"
            maxScale={1.3}
            style={styles.title}>
            {t('practice.hint.title', {level, levels: HINT_LEVELS})}
          </Label>
          {level < HINT_LEVELS && (
            <Tappable onPress={callRadio} style={styles.more}>
              <Label
                variant="caption"
                weight="medium"
                color="white"
                maxScale={1.3}>
                {t('practice.hint.more')}
              </Label>
              <Icon name="chevronRight" color="white" size={15} />
            </Tappable>
          )}
          <CornerButton
            label={t('practice.hint.close')}
            color="mist"
            onPress={closeHelp}
          />
        </View>
        <Overflow scene={level} ground="radio">
          <SentenceView sentence={text} color="white" />
          {line !== undefined && (
            <MathView
              math={line}
              size={24}
              color="gold"
              fit
              style={styles.line}
            />
          )}
        </Overflow>
      </Entrance>
    </View>
  );
});

const styles = StyleSheet.create({
  radio: {flexDirection: 'row', flexShrink: 1, gap: 12, minHeight: 84},
  handset: {justifyContent: 'flex-end'},
  bubble: {
    flex: 1,
    paddingHorizontal: 14,
    paddingTop: 8,
    paddingBottom: 12,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.amber,
    transformOrigin: 'left bottom',
  },
  tail: {
    position: 'absolute',
    left: -7.5,
    bottom: 28,
    width: 13,
    height: 13,
    borderLeftWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: FIXED_COLORS.amber,
    transform: [{rotate: '45deg'}],
  },
  header: {flexDirection: 'row', alignItems: 'center', marginBottom: 2},
  title: {flex: 1},
  more: {flexDirection: 'row', alignItems: 'center', marginVertical: -8},
  line: {marginTop: 6},
});
