import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {legRemainder} from '../../../climb/practice/skills';
import type {OpenProblem} from '../../../climb/types';
import {PILL_DETAIL_WIDTH} from '../../../config/practice';
import {sceneColors} from '../../../config/scenery';
import type {Leg} from '../../../course/route';
import {useAppStore} from '../../../hooks/useAppStore';
import {useScreenEdges} from '../../../hooks/useScreenEdges';
import {useSizes} from '../../../hooks/useSizes';
import {useTextScale} from '../../../hooks/useTextScale';
import {t} from '../../../i18n';
import {Kept} from '../../common/Kept';
import {PILL_TEXT_SCALE} from '../../common/Pill';
import {TopBar} from '../../common/TopBar';
import {Scenery} from '../../scenery/Scenery';
import {useControls} from '../controls/useControls';
import {GainBadge} from './GainBadge';
import {StatusPill} from './StatusPill';
import {Trail} from './Trail';
import {useSkyRoom} from './useSkyRoom';

interface SkyProps {
  open: OpenProblem;
  leg: Leg;
  /** The width of a sidebar, which takes the place of the top bar. */
  inset?: number;
  /** Over scenery that fills the whole screen, it draws none of its own. */
  isBare?: boolean;
  /** Under a card that reaches the top, it only keeps the status bar clear. */
  isCovered?: boolean;
}

/** Absent until the problem is solved, and 0 at the leg's cap. */
function gainOf({work, gainM}: OpenProblem): number | undefined {
  const hasEarned = work.status === 'correct' && work.mode !== 'homework';
  return hasEarned ? gainM : undefined;
}

/** The scenery and all that stands on it. It takes the height that the work leaves. */
export const Sky = memo(function Sky({
  open,
  leg,
  inset = 0,
  isBare,
  isCovered,
}: SkyProps) {
  const {leave} = useControls();
  const {width} = useSizes();
  const {top, belowTopBar} = useScreenEdges();
  const [room, measuring] = useSkyRoom(open.work);
  const textScale = Math.min(useTextScale(), PILL_TEXT_SCALE);
  const isPractice = open.work.mode === 'practice';
  const meters = gainOf(open);
  const fraction = useAppStore(({climb}) =>
    climb ? legRemainder(climb, leg).fraction : 0,
  );
  const hasTopBar = inset === 0;
  const hasScenery = !isBare && !isCovered;
  const isWide = (room?.width ?? width) / textScale >= PILL_DETAIL_WIDTH;
  const percent = Math.floor(fraction * 100);
  const isInSky = room?.fitsBadge || !hasTopBar;
  // Only practice adds to mastery, and a narrow top bar has no room to say so.
  const atCap =
    percent > 0 && isPractice && (isInSky || isWide)
      ? t('practice.sky.legMastered', {percent})
      : t('practice.sky.steady');
  const badge = meters !== undefined && (
    <GainBadge
      label={meters > 0 ? t('practice.sky.gain', {meters}) : atCap}
      icon={meters > 0 ? 'arrowUpRight' : 'flag'}
      isInSky={isInSky}
    />
  );
  return (
    <View
      {...measuring}
      style={
        isCovered ? {height: top} : [styles.sky, {minHeight: belowTopBar}]
      }>
      {hasScenery && <Scenery legIndex={leg.index} shape={room} />}
      <Kept style={styles.ground}>
        {hasScenery && room?.fitsTrail && (
          <Trail
            fraction={fraction}
            width={width}
            inset={inset}
            ground={sceneColors(leg.index).near}
          />
        )}
      </Kept>
      {hasTopBar && !isCovered && (
        <TopBar onClose={leave}>
          {!isInSky && badge}
          <StatusPill hasDetail={isWide && (isInSky || !badge)} />
        </TopBar>
      )}
      {isInSky && badge && (
        <View
          style={[
            styles.stage,
            {left: inset},
            hasTopBar && {top: belowTopBar},
          ]}>
          {badge}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {flexGrow: 1},
  ground: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  stage: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: '12%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
