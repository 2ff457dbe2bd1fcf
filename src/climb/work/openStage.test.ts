import {buildProblem} from '../../course/build';
import {t} from '../../i18n';
import {advance, startWork} from './advance';
import {offersFor} from './offers';

describe('a model for a story whose answer is a number', () => {
  const dogRun = buildProblem({
    skillId: 'quadratic-models',
    tier: 'medium',
    seed: 2,
  });

  function write(reply) {
    const work = startWork(dogRun, 'practice');
    const [offer] = offersFor(work);
    return advance(work, {type: 'move', offer, reply});
  }

  it.each(['x(24 - 2x)', '24x - 2x^2'])('takes %s', model => {
    expect(write(model).steps).toHaveLength(1);
  });

  it('calls only a number a final answer', () => {
    const isAnAnswer = t('radio.model.isAnAnswer');
    expect(write('72').feedback.text).toBe(isAnAnswer);
    expect(write('x + 24').feedback.text).toBe(t('radio.model.differs'));
  });
});
