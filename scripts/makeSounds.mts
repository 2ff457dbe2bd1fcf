// Synthesizes the app's sounds: soft mallet notes, short and quiet.
import {writeFile} from 'node:fs/promises';
import wavefile from 'wavefile';
import type {SoundName} from '../src/services';

interface Tune {
  /** In hertz. */
  pitches: number[];
  /** Seconds from one note to the next, and for each to die away. */
  gap: number;
  ring: number;
  volume: number;
}

const [G4, A4, C5, E5, G5, A5, C6, E6] = [
  392, 440, 523, 659, 784, 880, 1047, 1319,
];

const TUNES: Record<SoundName, Tune> = {
  correct: {pitches: [G5, C6], gap: 0.09, ring: 0.36, volume: 0.2},
  wrong: {pitches: [A4, G4], gap: 0.11, ring: 0.24, volume: 0.14},
  move: {pitches: [E5], gap: 0, ring: 0.11, volume: 0.12},
  radio: {pitches: [A5, E6, A5], gap: 0.06, ring: 0.08, volume: 0.1},
  fanfare: {pitches: [C5, E5, G5, C6, E6], gap: 0.1, ring: 0.7, volume: 0.17},
};

const SAMPLE_RATE = 22_050;
const FULL_SCALE = 2 ** 15 - 1;
const ATTACK_SECONDS = 0.005;
const OVERTONE_SHARE = 0.2;

function note(pitch: number, time: number, ring: number): number {
  if (time < 0 || time > ring) {
    return 0;
  }
  // Starting and ending at zero keeps the note from clicking.
  const envelope = Math.min(1, time / ATTACK_SECONDS) * (1 - time / ring) ** 3;
  const phase = 2 * Math.PI * pitch * time;
  return envelope * (Math.sin(phase) + OVERTONE_SHARE * Math.sin(2 * phase));
}

function samplesOf({pitches, gap, ring, volume}: Tune): number[] {
  const seconds = gap * (pitches.length - 1) + ring;
  return Array.from({length: Math.ceil(seconds * SAMPLE_RATE)}, (_, index) => {
    const time = index / SAMPLE_RATE;
    const level = pitches.reduce(
      (sum, pitch, place) => sum + note(pitch, time - place * gap, ring),
      0,
    );
    return Math.round(level * volume * FULL_SCALE);
  });
}

for (const [name, tune] of Object.entries(TUNES)) {
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samplesOf(tune));
  await writeFile(`assets/sounds/${name}.wav`, wave.toBuffer());
}
