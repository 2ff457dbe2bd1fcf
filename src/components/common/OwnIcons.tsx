import Svg, {Path, type SvgProps} from 'react-native-svg';

interface OwnIconProps extends SvgProps {
  size: number;
  color: string;
  strokeWidth: number;
}

const MOUNTAIN = 'M2 20 9.5 5l4 7.5L16 9l6 11ZM6.3 11.6l2.4 1.9 2.6-2.2';
const RADIO =
  'M9 2v6M15 6v2M8.5 8h7A1.5 1.5 0 0 1 17 9.5V20a2 2 0 0 1-2 2H9a2 2 0 0 1-2-2V9.5A1.5 1.5 0 0 1 8.5 8ZM10 11.5h4v3h-4ZM10 18.2h4';

/** Drawn on Lucide's grid, so that it sits well among Lucide's icons. */
function Outline({
  path,
  size,
  color,
  strokeWidth,
  ...svgProps
}: OwnIconProps & {path: string}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" {...svgProps}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function MountainIcon(props: OwnIconProps) {
  return <Outline path={MOUNTAIN} {...props} />;
}

export function RadioIcon(props: OwnIconProps) {
  return <Outline path={RADIO} {...props} />;
}
