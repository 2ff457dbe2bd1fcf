import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {legRemainder} from '../../../climb/practice/skills';
import {streakOn} from '../../../climb/history/streak';
import {FIXED_COLORS} from '../../../config/palette';
import {RADIUS} from '../../../config/spacing';
import type {Leg} from '../../../course/route';
import {useAppStore} from '../../../hooks/useAppStore';
import {useClimb} from '../../../hooks/useClimb';
import {t} from '../../../i18n';
import {Icon} from '../../common/Icon';
import {Label} from '../../common/Label';
import {PILL_TEXT_SCALE, PillButton} from '../../common/Pill';
import {SegmentedProgress} from '../../common/SegmentedProgress';
import {useControls} from '../controls/useControls';
import {SidebarSkills} from './SidebarSkills';
import {useCampDistance} from './useCampDistance';
import {useOccasion} from './useOccasion';

interface SidebarProps {
  leg: Leg;
  /** The skill of the problem in hand. */
  skillId?: string;
}

const AltitudeToCamp = memo(function AltitudeToCamp() {
  const {meters, toCamp} = useCampDistance();
  return (
    <View accessible>
      <Label variant="altitude" size={46} color="white" maxScale={1}>
        {t('common.meters', {meters})}
      </Label>
      <Label color="mist" maxScale={PILL_TEXT_SCALE}>
        {toCamp}
      </Label>
    </View>
  );
});

/** On a tablet, the leg at a glance, in place of the top bar. */
export function Sidebar({leg, skillId}: SidebarProps) {
  const {leave} = useControls();
  const climb = useClimb();
  const occasion = useOccasion();
  const progress = occasion?.progress;
  const days = streakOn(
    climb.streak,
    useAppStore(state => state.today),
  );
  return (
    <View style={styles.sidebar}>
      <View style={styles.row}>
        <PillButton icon="x" label={t('common.close')} onPress={leave} />
        <View style={styles.fill}>
          <Label variant="overline" color="gold" maxScale={PILL_TEXT_SCALE}>
            {progress
              ? t('practice.sky.place', progress)
              : t('practice.sidebar.leg', {index: leg.index})}
          </Label>
          <Label variant="button" color="white" maxScale={PILL_TEXT_SCALE}>
            {occasion?.name ?? leg.title}
          </Label>
        </View>
      </View>
      <View style={styles.gauge}>
        <AltitudeToCamp />
        <SegmentedProgress
          isOnScenery
          segments={progress?.total ?? 1}
          filled={progress?.done ?? legRemainder(climb, leg).fraction}
        />
      </View>
      <SidebarSkills leg={leg} skillId={skillId} />
      {days > 0 && (
        <View style={styles.row}>
          <Icon name="flame" color="amber" size={20} />
          <Label weight="medium" color="white" maxScale={PILL_TEXT_SCALE}>
            {t('practice.sidebar.streak', {days})}
          </Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    flex: 1,
    gap: 14,
    paddingHorizontal: 8,
    paddingVertical: 16,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.pill,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
  },
  gauge: {gap: 12, paddingHorizontal: 8},
  fill: {flex: 1},
});
