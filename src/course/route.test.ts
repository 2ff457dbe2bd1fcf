import {MOVE_IDS} from '../algebra/moves/ids';
import mistakeWords from '../i18n/locales/en/mistakes.json';
import {EXTRA_KEYS} from '../typeset/entry/types';
import {LEGS, SKILLS} from './route';

test.each([
  ['allowedMoves', MOVE_IDS],
  ['extraKeys', EXTRA_KEYS],
  ['mistakes', Object.keys(mistakeWords)],
])('skills list only %s that exist', (field, known) => {
  const listed = SKILLS.flatMap(skill => skill[field]);
  expect(listed.filter(id => !known.includes(id))).toEqual([]);
});

test('no two skills share an id', () => {
  const ids = SKILLS.map(skill => skill.id);
  expect([...new Set(ids)]).toEqual(ids);
});

test('each leg starts where the one before it ends', () => {
  const ends = LEGS.map(leg => leg.endAltitudeM);
  expect(LEGS.map(leg => leg.startAltitudeM)).toEqual([
    0,
    ...ends.slice(0, -1),
  ]);
});
