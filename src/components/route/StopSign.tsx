import {StyleSheet, View} from 'react-native';
import {CARD_SHADOW, RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {Badge} from '../common/Badge';
import {Label} from '../common/Label';
import {MasteryPips} from '../common/MasteryPips';
import type {Stop} from './stops';
import type {StopWords} from './stopWords';

interface StopSignProps {
  stop: Stop;
  words: StopWords;
  isHere: boolean;
}

export function StopSign({stop, words, isHere}: StopSignProps) {
  const palette = usePalette();
  const {title, detail, badge} = words;
  const {leg} = stop;
  const quietTone = isHere ? 'violet' : 'glass';
  return (
    <View
      style={[
        styles.sign,
        {backgroundColor: isHere ? palette.card : palette.pill},
        isHere && styles.raised,
      ]}>
      {isHere ? (
        <>
          <Label variant="overline" color="accent">
            {leg ? t('route.legHere', {index: leg.index}) : t('route.here')}
          </Label>
          <Label variant="heading">{leg?.title ?? title}</Label>
        </>
      ) : (
        <Label variant="row" color="white">
          {title}
        </Label>
      )}
      <Label variant="caption" color={isHere ? 'muted' : 'mist'}>
        {detail}
      </Label>
      <View style={styles.footer}>
        <MasteryPips states={stop.skills} size={13} isOnScenery={!isHere} />
        <Badge {...badge} tone={stop.isPassed ? 'amber' : quietTone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexShrink: 1,
    gap: 1,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
  },
  raised: {boxShadow: CARD_SHADOW},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: 4,
  },
});
