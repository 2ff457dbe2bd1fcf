import memoizeOne from 'memoize-one';
import type {SoundName, Sounds} from '../../src/services';

// Inlined, so that they play with the network off.
const FILES = import.meta.glob<string>('../../assets/sounds/*.wav', {
  query: '?inline',
  import: 'default',
  eager: true,
});

/** Made for the first sound, since a browser mutes one made before the first touch. */
const audio = memoizeOne(() => new AudioContext());
const clips = new Map<SoundName, Promise<AudioBuffer>>();

async function decode(name: SoundName) {
  const file = await fetch(FILES[`../../assets/sounds/${name}.wav`] ?? '');
  return audio().decodeAudioData(await file.arrayBuffer());
}

export const sounds: Sounds = {
  async play(name) {
    const clip = clips.get(name) ?? decode(name);
    clips.set(name, clip);
    const source = new AudioBufferSourceNode(audio(), {buffer: await clip});
    source.connect(audio().destination);
    source.start();
  },
};
