import {DEVICE_KEYS, climberIdIn} from './keys';
import type {Records} from './records';
import * as schemas from './schemas/device';
import type {Entitlement, Roster, Settings, Snapshot} from './types';

/** The records that belong to no climber. */
export interface Device {
  roster: Roster;
  settings?: Settings;
  entitlement?: Entitlement;
  snapshot?: Snapshot;
}

export function saveDevice<Name extends keyof Device>(
  records: Records,
  name: Name,
  value: Device[Name],
) {
  records.write([[DEVICE_KEYS[name], value]]);
}

/** Without a roster, the keys themselves say who climbs here. */
async function rosterFromKeys(records: Records): Promise<Roster> {
  const keys = await records.allKeys();
  const ids = keys.flatMap(key => climberIdIn(key) ?? []);
  return {ids: [...new Set(ids)], leaving: []};
}

export async function loadDevice(records: Records): Promise<Device> {
  const take = await records.read(Object.values(DEVICE_KEYS));
  const roster = take(DEVICE_KEYS.roster, schemas.roster);
  return {
    settings: take(DEVICE_KEYS.settings, schemas.settings),
    entitlement: take(DEVICE_KEYS.entitlement, schemas.entitlement),
    snapshot: take(DEVICE_KEYS.snapshot, schemas.snapshot),
    roster: roster ?? (await rosterFromKeys(records)),
  };
}
