import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn, FadeOut, ReduceMotion} from 'react-native-reanimated';
import {newPatchesOf} from '../../climb/history/patches';
import {FIXED_COLORS} from '../../config/palette';
import {DURATION} from '../../config/motion';
import {CARD_SHADOW, MIN_TARGET, RADIUS} from '../../config/spacing';
import {useActions} from '../../hooks/useActions';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useClimb} from '../../hooks/useClimb';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {PILL_TEXT_SCALE} from '../common/Pill';
import {StampedPatch} from './StampedPatch';

const SHOWN_FOR_MS = 3600;
// Fades this short suit reduced motion as they are.
const APPEAR = FadeIn.duration(DURATION.reducedFade).reduceMotion(
  ReduceMotion.Never,
);
const VANISH = FadeOut.duration(DURATION.reducedFade).reduceMotion(
  ReduceMotion.Never,
);

/** Celebrates new patches over any screen, and lets every touch through. */
export function PatchToast() {
  const {markPatchesSeen} = useActions();
  const {top, left, right} = useScreenEdges();
  // A test's patch has its own moment, on the result.
  const patches = newPatchesOf(useClimb()).filter(
    patch => patch.legIndex === undefined && patch.id !== 'whole-route',
  );
  const names = patches.map(({id}) => t(`patches.names.${id}`)).join(', ');

  useAnnouncement(names && t('patches.announcement', {names}));
  useEffect(() => {
    const timer = names ? setTimeout(markPatchesSeen, SHOWN_FOR_MS) : undefined;
    return () => clearTimeout(timer);
  }, [names, markPatchesSeen]);

  const [first] = patches;
  if (!first) {
    return null;
  }
  return (
    <View style={[styles.lane, {top, left: left + MIN_TARGET, right}]}>
      <Animated.View
        testID="toast"
        entering={APPEAR}
        exiting={VANISH}
        style={styles.toast}>
        <StampedPatch key={first.id} id={first.id} size={48} />
        <View style={styles.words}>
          <Label variant="overline" color="gold" maxScale={PILL_TEXT_SCALE}>
            {t('patches.new', {count: patches.length})}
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
