import {StyleSheet} from 'react-native';
import {useSizes} from '../../hooks/useSizes';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';
import {Lipped, inkOf, type ButtonKind, type LippedProps} from './Lipped';

interface ToolButtonProps extends Omit<
  LippedProps,
  'children' | 'faceStyle' | 'kind'
> {
  label: string;
  icon: IconName;
  kind?: ButtonKind;
}

/** An icon over a small label. */
export function ToolButton({
  label,
  icon,
  kind = 'tool',
  ...lippedProps
}: ToolButtonProps) {
  const {buttonHeight} = useSizes();
  const ink = inkOf(kind, lippedProps.disabled);
  return (
    <Lipped
      kind={kind}
      aria-label={label}
      height={buttonHeight}
      faceStyle={styles.face}
      {...lippedProps}>
      <Icon name={icon} color={ink} />
      <Label variant="tool" color={ink} maxScale={1.3} numberOfLines={1}>
        {label}
      </Label>
    </Lipped>
  );
}

const styles = StyleSheet.create({
  face: {gap: 1, paddingHorizontal: 8},
});
