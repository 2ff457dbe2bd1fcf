import {useStore} from 'zustand/react';
import {clock} from '../adapters/clock';
import {conditions} from '../conditions';
import {choicesFor, type ChoiceShortcut} from '../shortcuts';
import {Choice} from './Choice';

const TEXT_SCALES = ['1', '1.3', '1.6', '2'];

export function DeviceControls({onChange}: {onChange(query: string): void}) {
  const {billing, reminders, textScale, storage} = useStore(conditions);
  const speed = billing.delayMs > 0 ? 'slow' : 'reachable';
  const answer = reminders.willGrant ? 'will-allow' : 'will-refuse';

  function choice(label: string, name: ChoiceShortcut, value: string) {
    return (
      <Choice
        label={label}
        value={value}
        options={choicesFor(name)}
        onChange={chosen => onChange(`${name}=${chosen}`)}
      />
    );
  }

  return (
    <>
      <fieldset>
        <legend>Store</legend>
        {choice(
          'Connection',
          'store',
          billing.isUnreachable ? 'unreachable' : speed,
        )}
        {choice('Next Buy', 'buy', billing.outcomes[0] ?? 'purchased')}
        {choice('Purchase', 'purchase', billing.ownership)}
        <button onClick={() => onChange('approve')}>Approve pending</button>
        <button onClick={() => onChange('purchase=none')}>Refund</button>
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <label>
          Date
          <input
            type="date"
            value={clock.today()}
            onChange={({target}) =>
              target.value && onChange(`date=${target.value}`)
            }
          />
        </label>
        <Choice
          label="Text scale"
          value={String(textScale)}
          options={TEXT_SCALES}
          onChange={scale => onChange(`textScale=${scale}`)}
        />
        {choice('Storage', 'storage', storage)}
        {choice(
          'Reminders',
          'reminders',
          reminders.permission === 'not-asked' ? answer : reminders.permission,
        )}
        {reminders.isScheduled && (
          <output>A reminder is set for {reminders.times.at(-1)}.</output>
        )}
      </fieldset>
    </>
  );
}
