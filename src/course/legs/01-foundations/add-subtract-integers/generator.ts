import {calculation, fill, operand} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import words from './words.json';

function walkOf(from: number, by: number): keyof typeof words.walks {
  if (from * by > 0) return 'awayFromZero';
  return Math.abs(by) > Math.abs(from) ? 'pastZero' : 'shortOfZero';
}

/** −3 + 8 */
const addition: Draw = random => {
  const from = random.signed(2, 12);
  const by = from > 0 ? -random.integer(2, 12) : random.signed(2, 12);
  if (from + by === 0) return undefined;
  const hints = {
    aim: words.aim,
    advice: by > 0 ? words.goRight : words.goLeft,
    next: words.walks[walkOf(from, by)],
  };
  return {
    ...calculation(`${from} + ${operand(by)}`, from + by),
    hasNothingToChoose: true,
    hints: fill(hints, {from, steps: Math.abs(by), toZero: Math.abs(from)}),
  };
};

/** −4 − 9, 3 − 11 or 5 − (−7) */
const subtraction: Draw = random => {
  const from = random.signed(1, 18);
  const taken = random.signed(2, 18);
  const hasNoNegative = taken > 0 && from >= taken;
  if (hasNoNegative) return undefined;
  return calculation(`${from} - ${operand(taken)}`, from - taken);
};

/** 6 − (−7) − 15: a negative is always subtracted somewhere. */
const chain: Draw = random => {
  const added = (value: number) => ({
    text: `+ ${operand(value)}`,
    change: value,
  });
  const taken = (value: number) => ({
    text: `- ${operand(value)}`,
    change: -value,
  });
  const from = random.signed(2, 20);
  const links = [
    taken(-random.integer(2, 15)),
    random.pick([added(-random.integer(2, 20)), taken(random.integer(2, 20))]),
  ];
  if (random.chance(0.3)) links.push(added(random.signed(2, 9)));

  const shuffled = random.shuffle(links);
  const start = [from, ...shuffled.map(link => link.text)].join(' ');
  return calculation(
    start,
    links.reduce((total, link) => total + link.change, from),
  );
};

export const addSubtractIntegers: SkillGenerator = {
  easy: addition,
  medium: subtraction,
  hard: chain,
};
