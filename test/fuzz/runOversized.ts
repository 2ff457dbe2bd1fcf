// Prints what Check, an own line and Homework say to each oversized input.
import {readHomework} from '../../src/climb/homework/read';
import {check, solving, write} from '../working';
import {OVERSIZED} from './oversized';

const work = solving('2x + 3 = 11', '4');

const replies = OVERSIZED.map(text => {
  const [checked, written] = [check(work, text), write(work, text)];
  return {
    input: text.slice(0, 40),
    isGraded: Boolean(checked.grade ?? written.grade),
    check: checked.feedback?.text,
    homework: readHomework(text).reason,
  };
});

console.log(JSON.stringify(replies));
