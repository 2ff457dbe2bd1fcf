import type {SoundName, Sounds} from '../../src/services';

// Inlined, so that they play with the network off.
const FILES = import.meta.glob<string>('../../assets/sounds/*.wav', {
  query: '?inline',
  import: 'default',
  eager: true,
});

const players = new Map<SoundName, HTMLAudioElement>();

export const sounds: Sounds = {
  play(name) {
    const audio =
      players.get(name) ?? new Audio(FILES[`../../assets/sounds/${name}.wav`]);
    players.set(name, audio);
    audio.currentTime = 0;
    // A browser refuses to play until the page has been touched.
    audio.play().catch(() => undefined);
  },
};
