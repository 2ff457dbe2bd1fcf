import type {Figure} from '../../../drawing/figure';

export interface PictureProps<Kind extends Figure['kind']> {
  figure: Extract<Figure, {kind: Kind}>;
  width: number;
  /** The most height that a picture should take where it is free to choose. */
  height: number;
  fontSize: number;
}
