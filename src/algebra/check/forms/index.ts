import type {Message} from '../../../i18n';
import type {Line} from '../../syntax/tree';
import {unlessUnreadable} from '../../syntax/unreadable';
import {children, isExpr} from '../../syntax/walk';
import type {Form} from '../types';
import {roundedFault, scientificFault} from './decimals';
import {
  pointSlopeFault,
  slopeInterceptFault,
  standardFault,
  vertexFault,
} from './equations';
import {factoredFault} from './factored';
import {describeFault, firstFault, type Fault} from './fault';
import {simplifiedFault} from './simplified';
import {overlapFault, solvedForFault, valuesFault} from './solved';

/** The decimal places that a rounded form asks for. */
export function placesOf(form: Form): number | undefined {
  return form.startsWith('rounded-')
    ? Number(form.slice('rounded-'.length))
    : undefined;
}

function everyFactoredFault(line: Line): Fault | undefined {
  return isExpr(line)
    ? factoredFault(line)
    : firstFault(children(line), everyFactoredFault);
}

export function formFault(
  line: Line,
  form: Form,
  unknown?: string,
): Fault | undefined {
  switch (form) {
    case 'any':
      return undefined;
    case 'solved-for':
      return solvedForFault(line, unknown);
    // A number is simplified exactly when it is in lowest terms.
    case 'lowest-terms':
    case 'simplified':
      return valuesFault(line, unknown, simplifiedFault) ?? overlapFault(line);
    case 'scientific':
      return valuesFault(line, unknown, scientificFault);
    case 'factored':
      return everyFactoredFault(line);
    case 'slope-intercept':
      return slopeInterceptFault(line);
    case 'point-slope':
      return pointSlopeFault(line);
    case 'standard':
      return standardFault(line);
    case 'vertex':
      return vertexFault(line);
    default:
      return valuesFault(line, unknown, value =>
        roundedFault(value, placesOf(form) ?? 0),
      );
  }
}

/** What to change so that a line is in a form. It never tells the answer. */
export function formFix(
  line: Line,
  form: Form,
  unknown?: string,
): Message | undefined {
  const fault = formFault(line, form, unknown);
  if (fault === 'round')
    return describeFault(fault, {count: placesOf(form) ?? 0});
  if (fault === 'notSolvedFor' && unknown)
    return describeFault(fault, {letter: unknown});
  return fault && describeFault(fault);
}

export function isInForm(line: Line, form: Form, unknown?: string): boolean {
  return unlessUnreadable(
    () => !formFault(line, form, unknown),
    () => false,
  );
}
