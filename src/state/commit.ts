import type {Climb, ClimberSummary} from '../climb/types';
import {saveClimb} from '../storage/climbs';
import {saveDevice} from '../storage/device';
import type {AppState, Kit} from './types';

export function withSummary(
  climbers: ClimberSummary[],
  {climber, standing}: ClimberSummary,
): ClimberSummary[] {
  const isCurrent = climbers.some(
    other => other.climber === climber && other.standing === standing,
  );
  return isCurrent
    ? climbers
    : climbers.map(other =>
        other.climber.id === climber.id ? {climber, standing} : other,
      );
}

/** Shows the open climber's new climb at once, and saves what has changed. */
export function commit(kit: Kit, climb: Climb, also?: Partial<AppState>) {
  const before = kit.get();
  saveClimb(kit.records, climb, before.climb);
  kit.set({
    ...also,
    climb,
    climbers: withSummary(before.climbers, climb),
    today: kit.services.clock.today(),
  });
}

export function changeClimb(kit: Kit, rule: (climb: Climb) => Climb) {
  const {climb} = kit.get();
  if (climb) {
    commit(kit, rule(climb));
  }
}

/** Notes the problem on the screen, for the next launch to come back to. */
export function saveSnapshot({get, records, services}: Kit) {
  const {climb, mode, isPracticing} = get();
  if (climb && isPracticing) {
    const savedAt = services.clock.now();
    saveDevice(records, 'snapshot', {climberId: climb.climber.id, mode, savedAt});
  }
}

export function clearSnapshot({records, set}: Kit) {
  saveDevice(records, 'snapshot', undefined);
  set({isPracticing: false});
}
