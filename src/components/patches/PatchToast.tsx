import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut, ReduceMotion} from 'react-native-reanimated';
import type {Patch} from '../../climb/history/patches';
import {FIXED_COLORS} from '../../config/palette';
import {DURATION} from '../../config/motion';
import {CARD_SHADOW, MIN_TARGET, RADIUS} from '../../config/spacing';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {PILL_TEXT_SCALE} from '../common/Pill';
import {StampedPatch} from './StampedPatch';

// Fades this short suit reduced motion as they are.
const APPEAR = FadeIn.duration(DURATION.reducedFade).reduceMotion(
  ReduceMotion.Never,
);
const VANISH = FadeOut.duration(DURATION.reducedFade).reduceMotion(
  ReduceMotion.Never,
);

interface PatchToastProps {
  ids: Patch['id'][];
  pictured: Patch['id'];
}

/** Names new patches, and lets every touch through. */
export function PatchToast({ids, pictured}: PatchToastProps) {
  const {top, left, right} = useScreenEdges();
  const names = ids.map(id => t(`patches.names.${id}`)).join(', ');
  useAnnouncement(t('patches.announcement', {names}));
  return (
    <View style={[styles.lane, {top, left: left + MIN_TARGET, right}]}>
      <Animated.View
        testID="toast"
        entering={APPEAR}
        exiting={VANISH}
        style={styles.toast}>
        <StampedPatch key={pictured} id={pictured} size={48} />
        <View style={styles.words}>
          <Label variant="overline" color="gold" maxScale={PILL_TEXT_SCALE}>
            {t('patches.new', {count: ids.length})}
          </Label>
          <Label
            variant="row"
            color="white"
            maxScale={PILL_TEXT_SCALE}
            numberOfLines={2}>
            {names}
          </Label>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    alignItems: 'flex-end',
    paddingLeft: 8,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    width: '100%',
    maxWidth: 360,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: FIXED_COLORS.amber,
    backgroundColor: FIXED_COLORS.night,
    boxShadow: CARD_SHADOW,
  },
  words: {flex: 1},
});
