import {View} from 'react-native';
import Svg from 'react-native-svg';
import {horizontal, straightPath} from '../../drawing/layout/paths';
import {Dots} from '../figure/parts/Dots';
import {Trace, type Pen} from '../figure/parts/Trace';

interface SwatchProps {
  pen: Pen;
  shape: 'line' | 'dot' | 'ring';
}

const HEIGHT = 18;
const LINE_WIDTH = 28;
const DOT_WIDTH = 14;

/** A small sample of a pen, for the legend and the buttons. */
export function Swatch({pen, shape}: SwatchProps) {
  const isLine = shape === 'line';
  return (
    <View aria-hidden>
      <Svg width={isLine ? LINE_WIDTH : DOT_WIDTH} height={HEIGHT}>
        {isLine ? (
          <Trace
            {...pen}
            path={straightPath(horizontal(HEIGHT / 2, 4, LINE_WIDTH - 4))}
          />
        ) : (
          <Dots
            centers={[[DOT_WIDTH / 2, HEIGHT / 2]]}
            color={pen.color}
            radius={6}
            isOpen={shape === 'ring'}
          />
        )}
      </Svg>
    </View>
  );
}
