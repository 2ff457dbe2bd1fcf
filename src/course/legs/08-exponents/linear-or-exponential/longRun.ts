import {longRunRace, math, oneOf} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import {exponential, factorFor} from '../powers';
import words from './words.json';

const race = longRunRace(words.race);

const drawLarge = (random: Random) => 100 * random.integer(4, 9);
const drawSmall = (random: Random) => 10 * random.integer(2, 6);

/** Some start low, so that the lowest start is no sign of the winner. */
function drawLine(random: Random) {
  const start = random.pick([5, 10, 15, drawLarge(random), drawLarge(random)]);
  return math`${start} + ${10 * random.integer(7, 15)}t`;
}

const drawDecay = (random: Random) =>
  exponential(drawLarge(random), factorFor(-5 * random.integer(1, 5)), 't');

/** 10(1.2)ᵗ beats 500 + 90t and 900(0.9)ᵗ. */
const growthWins: Draw = random => {
  const winner = exponential(
    drawSmall(random),
    factorFor(5 * random.integer(1, 8)),
    't',
  );
  return race(
    random,
    winner,
    [drawLine(random), drawDecay(random)],
    words.race.growthWins,
  );
};

const largerFactorWins: Draw = random => {
  const slower = 5 * random.integer(1, 4);
  const winner = exponential(
    drawSmall(random),
    factorFor(slower + 10 * random.integer(1, 2)),
    't',
  );
  const losers = [
    drawLine(random),
    exponential(drawLarge(random), factorFor(slower), 't'),
  ];
  return race(random, winner, losers, words.race.largerFactorWins);
};

const steeperLineWins: Draw = random => {
  const slower = 5 * random.integer(2, 9);
  const winner = math`${drawSmall(random) + 100} + ${slower + 5 * random.integer(1, 6)}t`;
  const losers = [math`${drawLarge(random)} + ${slower}t`, drawDecay(random)];
  return race(random, winner, losers, words.race.steeperLineWins);
};

export const largestInLongRun = oneOf(
  growthWins,
  growthWins,
  largerFactorWins,
  steeperLineWins,
);
