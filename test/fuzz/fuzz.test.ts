import {buildSync} from 'esbuild';
import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {t} from '../../src/i18n';

const MINUTE = 60_000;
const INPUTS = process.env.LONG_RUN ? 1_000_000 : 5000;
const PATIENCE = (process.env.LONG_RUN ? 120 : 2) * MINUTE;
const SEED = 1;
const HEAP_MB = 128;

/** A process of its own can be stopped if it hangs, and given little memory. */
function runApart(script, ...numbers) {
  // As one bundle, the engine runs several times faster than as modules.
  const {outputFiles} = buildSync({
    entryPoints: [join(__dirname, script)],
    bundle: true,
    platform: 'node',
    format: 'iife',
    write: false,
  });
  const printed = execFileSync(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, '-', ...numbers.map(String)],
    {input: outputFiles[0].text, encoding: 'utf8', timeout: PATIENCE},
  );
  return JSON.parse(printed);
}

test(
  'random input brings no throw, no hang and no false result',
  () => {
    const {outcomes, faults} = runApart('runTrials.ts', INPUTS, SEED);
    expect(faults).toEqual([]);
    expect(Object.keys(outcomes)).toEqual(
      expect.arrayContaining([
        'parser read',
        'parser refused',
        'keypad wrong',
        'laws correct',
        'checker correct',
        'checker wrong',
        'solver solved',
        'homework wrong',
      ]),
    );
  },
  PATIENCE,
);

test('input past a bound is refused, at no cost', () => {
  const refusals = [
    t('answers.unreadable.tooBig'),
    t('answers.unreadable.tooDeep'),
    t('answers.unreadable.tooLong', {most: 1000}),
  ];
  const declined = t('radio.homework.unsupported');
  const isRefused = ({isGraded, check, homework}) =>
    !isGraded &&
    refusals.includes(check) &&
    [check, declined].includes(homework);
  const replies = runApart('runOversized.ts');
  expect(replies.length).toBeGreaterThan(20);
  expect(replies.filter(reply => !isRefused(reply))).toEqual([]);
});
