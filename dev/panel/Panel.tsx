import {useRef, useState} from 'react';
import {Choice} from './Choice';
import {DeviceControls} from './DeviceControls';
import {ProblemControls} from './ProblemControls';

const PHONE = '390 × 844';
const SIZES = [
  '320 × 568',
  '360 × 640',
  PHONE,
  '844 × 390',
  '820 × 1180',
  '1180 × 820',
];

/** The app in a frame of a device's size, with the controls beside it. */
export function Panel() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(PHONE);
  const [width, height] = size.split(' × ');

  const launch = (query: string) =>
    frame.current?.contentWindow?.location.replace(`./?${query}`);
  const change = (query: string) =>
    frame.current?.contentWindow?.changeDevice(query);

  return (
    <>
      <aside>
        <h1>Upslope dev panel</h1>
        <fieldset>
          <legend>App</legend>
          <Choice
            label="Screen"
            value={size}
            options={SIZES}
            onChange={setSize}
          />
          <button onClick={() => launch('demo')}>Load demo climbers</button>
          <button onClick={() => launch('')}>Relaunch</button>
          <button onClick={() => launch('reset')}>
            Reset to a fresh install
          </button>
        </fieldset>
        <ProblemControls onLaunch={launch} />
        <DeviceControls onChange={change} />
      </aside>
      <iframe
        ref={frame}
        title="Upslope"
        src="./"
        width={width}
        height={height}
      />
    </>
  );
}
