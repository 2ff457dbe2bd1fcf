import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {SoundName, Sounds} from '../src/services';

function loadAndPlay(name: SoundName): Sound {
  // Ambient obeys the silent switch. On iOS it leaves music playing by itself;
  // Android must be told to.
  Sound.setCategory('Ambient', Platform.OS === 'android');
  const sound: Sound = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, () =>
    sound.play(),
  );
  return sound;
}

export function createSounds(): Sounds {
  const players = new Map<SoundName, Sound>();
  return {
    play(name) {
      const sound = players.get(name);
      if (sound) {
        // A sound that is still playing would ignore `play`.
        sound.stop(() => sound.play());
      } else {
        players.set(name, loadAndPlay(name));
      }
    },
  };
}
