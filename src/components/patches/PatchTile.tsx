import {parseISO} from 'date-fns/parseISO';
import {StyleSheet, View} from 'react-native';
import type {Patch} from '../../climb/history/patches';
import {legAt} from '../../course/route';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {SegmentedProgress} from '../common/SegmentedProgress';
import {PatchArt} from './PatchArt';
import {PatchOutline} from './PatchOutline';

interface PatchTileProps {
  patch: Patch;
  columns: number;
  artSize: number;
}

const OUTLINE_SCALE = 0.82;

export function PatchTile({patch, columns, artSize}: PatchTileProps) {
  const {id, legIndex, count, goal, earnedOn} = patch;
  const name = t(`patches.names.${id}`);
  const howToEarn = t(`patches.goals.${id}`);
  const isUnderWay = !earnedOn && goal > 1;
  const progress = t(isUnderWay ? 'patches.progress' : 'patches.notEarned', {
    done: count,
    goal,
  });
  const status = earnedOn
    ? t('patches.earnedOn', {
        date: t('patches.date', {date: parseISO(earnedOn)}),
      })
    : progress;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}. ${howToEarn}. ${status}`}
      style={[styles.tile, {width: `${Math.floor(100 / columns)}%`}]}>
      {earnedOn ? (
        <PatchArt id={id} legIndex={legIndex} size={artSize} />
      ) : (
        <PatchOutline
          id={id}
          legIndex={legIndex}
          size={artSize * OUTLINE_SCALE}
        />
      )}
      <Label variant="caption" weight="medium" centered>
        {name}
      </Label>
      <Label variant="tool" weight="regular" color="muted" centered>
        {earnedOn && legIndex !== undefined
          ? t('common.meters', {meters: legAt(legIndex).endAltitudeM})
          : howToEarn}
      </Label>
      {isUnderWay && (
        <View style={styles.progress}>
          <SegmentedProgress segments={1} filled={count / goal} />
          <Label variant="tool" color="accent" centered>
            {progress}
          </Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: 2, paddingHorizontal: 4},
  progress: {width: '66%', gap: 3, marginTop: 'auto', paddingTop: 4},
});
