import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {accuracyOf} from '../../climb/history/logbook';
import type {Climb} from '../../climb/types';
import type {Leg} from '../../course/route';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {SegmentedProgress} from '../common/SegmentedProgress';
import {Tappable} from '../common/Tappable';
import {percentRight} from './percent';
import {SkillLinks, type SkillActions} from './SkillLinks';

interface LegAccuracyProps extends SkillActions {
  climb: Climb;
  leg: Leg;
}

/** A leg's accuracy, which unfolds into that of each skill tried. */
export function LegAccuracy({climb, leg, ...actions}: LegAccuracyProps) {
  const {divider} = usePalette();
  const [isUnfolded, setUnfolded] = useState(false);
  const percent = percentRight(accuracyOf(climb, leg.skills));
  const tried = leg.skills
    .map(skill => ({skill, ...accuracyOf(climb, [skill])}))
    .filter(row => row.answered > 0);
  return (
    <>
      <Tappable
        aria-expanded={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
        style={styles.leg}>
        <View style={styles.headline}>
          <Label variant="row" style={styles.title}>
            {t('route.numberAndTitle', {index: leg.index, title: leg.title})}
          </Label>
          <Label variant="row" weight="bold" color="accent">
            {t('logbook.percent', {percent})}
          </Label>
          <Icon
            name={isUnfolded ? 'chevronDown' : 'chevronRight'}
            color="muted"
            size={20}
          />
        </View>
        <SegmentedProgress segments={1} filled={percent / 100} />
      </Tappable>
      {isUnfolded && (
        <View style={[styles.skills, {borderColor: divider}]}>
          {tried.map(({skill, ...tally}) => (
            <SkillLinks
              key={skill.id}
              skill={skill}
              title={skill.title}
              detail={t('logbook.tally', tally)}
              {...actions}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leg: {justifyContent: 'center', gap: 6},
  headline: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flex: 1},
  skills: {gap: 8, paddingLeft: 12, borderLeftWidth: 2},
});
