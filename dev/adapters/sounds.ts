import type {Sounds} from '../../src/services';

// Inlined, so that they play with the network off.
const FILES = import.meta.glob<string>('../../assets/sounds/*.wav', {
  query: '?inline',
  import: 'default',
  eager: true,
});

export const sounds: Sounds = {
  play(name) {
    const audio = new Audio(FILES[`../../assets/sounds/${name}.wav`]);
    // A browser refuses to play until the page has been touched.
    audio.play().catch(() => undefined);
  },
};
