import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {createSounds} from './sounds';

jest.mock('react-native', () => ({Platform: {}}));
jest.useFakeTimers();

// As in the library, a sound loads late, and is deaf to `play` until then and while it plays.
jest.mock(
  'react-native-sound',
  () =>
    class Player {
      static log = [];
      static setCategory = (...choice) => Player.log.push(choice.join(' '));
      constructor(file, _folder, onLoad) {
        this.file = file;
        setTimeout(() => {
          this.isLoaded = true;
          onLoad(null);
        });
      }
      play() {
        if (this.isLoaded && !this.isPlaying) {
          this.isPlaying = true;
          Player.log.push(this.file);
        }
      }
      stop(onStop) {
        if (this.isLoaded) {
          this.isPlaying = false;
          onStop();
        }
      }
    },
);

test.each([
  ['ios', 'Ambient false'],
  ['android', 'Ambient true'],
])(
  'on %s a sound is heard the first time, and again at once',
  (os, category) => {
    Platform.OS = os;
    Sound.log = [];
    const sounds = createSounds();
    sounds.play('move');
    jest.runAllTimers();
    sounds.play('move');
    expect(Sound.log).toEqual([category, 'move.wav', 'move.wav']);
  },
);
