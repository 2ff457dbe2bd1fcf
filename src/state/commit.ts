import type {Climb, ClimberSummary} from '../climb/types';
import {saveClimb} from '../storage/climbs';
import {saveDevice} from '../storage/device';
import type {AppState, StoreContext} from './types';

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
export function commit(
  context: StoreContext,
  climb: Climb,
  also?: Partial<AppState>,
) {
  const before = context.get();
  saveClimb(context.records, climb, before.climb);
  context.set({
    ...also,
    climb,
    climbers: withSummary(before.climbers, climb),
    today: context.services.clock.today(),
  });
}

export function changeClimb(
  context: StoreContext,
  rule: (climb: Climb) => Climb,
) {
  const {climb} = context.get();
  if (climb) {
    commit(context, rule(climb));
  }
}

/** Notes the problem on the screen, for the next launch to come back to. */
export function saveSnapshot({get, records, services}: StoreContext) {
  const {climb, mode, isPracticing} = get();
  if (climb && isPracticing) {
    const savedAt = services.clock.now();
    saveDevice(records, 'snapshot', {
      climberId: climb.climber.id,
      mode,
      savedAt,
    });
  }
}

export function clearSnapshot({records, set}: StoreContext) {
  saveDevice(records, 'snapshot', undefined);
  set({isPracticing: false});
}
