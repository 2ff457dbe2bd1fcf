import type {ColorName} from '../../../config/palette';

const SERIES: ColorName[] = ['accent', 'amberInk'];

/** The color of the first, second or any later thing in one picture. */
export const seriesColor = (index: number) => SERIES[index] ?? 'ink';
