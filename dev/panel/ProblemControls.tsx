import {useState} from 'react';
import {SKILLS} from '../../src/course/route';
import {choicesFor} from '../shortcuts';
import {Choice} from './Choice';

const SKILL_IDS = SKILLS.map(skill => skill.id);

export function ProblemControls({onLaunch}: {onLaunch(query: string): void}) {
  const [skill, setSkill] = useState('two-step-equations');
  const [tier, setTier] = useState('easy');
  const [seed, setSeed] = useState('0');
  return (
    <fieldset>
      <legend>Problem</legend>
      <Choice
        label="Skill"
        value={skill}
        options={SKILL_IDS}
        onChange={setSkill}
      />
      <Choice
        label="Tier"
        value={tier}
        options={choicesFor('tier')}
        onChange={setTier}
      />
      <label>
        Seed
        <input
          type="number"
          value={seed}
          onChange={event => setSeed(event.target.value)}
        />
      </label>
      <button
        onClick={() => onLaunch(`skill=${skill}&tier=${tier}&seed=${seed}`)}>
        Open
      </button>
      <button onClick={() => onLaunch('example=equation')}>2x + 3 = 11</button>
      <button onClick={() => onLaunch('example=graph')}>y = 2x − 3</button>
    </fieldset>
  );
}
