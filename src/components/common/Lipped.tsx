import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../../config/palette';
import {MIN_TARGET, RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';

interface Finish {
  face: ColorName;
  edge: ColorName;
  ink: ColorName;
  lip: number;
  shape: keyof typeof RADIUS;
}

const FINISHES = {
  work: {
    face: 'primary',
    edge: 'primaryEdge',
    ink: 'white',
    lip: 4,
    shape: 'button',
  },
  onward: {
    face: 'amber',
    edge: 'amberEdge',
    ink: 'night',
    lip: 4,
    shape: 'button',
  },
  secondary: {
    face: 'key',
    edge: 'edge',
    ink: 'accent',
    lip: 4,
    shape: 'button',
  },
  danger: {
    face: 'wrongTint',
    edge: 'wrong',
    ink: 'wrong',
    lip: 4,
    shape: 'button',
  },
  glass: {face: 'glass', edge: 'glass', ink: 'white', lip: 0, shape: 'button'},
  tool: {face: 'key', edge: 'edge', ink: 'accent', lip: 3, shape: 'chip'},
  toolOn: {face: 'radio', edge: 'dim', ink: 'amber', lip: 3, shape: 'chip'},
  chip: {face: 'tint', edge: 'edge', ink: 'accent', lip: 4, shape: 'chip'},
  key: {face: 'key', edge: 'edge', ink: 'ink', lip: 2, shape: 'key'},
  keyAlt: {face: 'keyAlt', edge: 'edge', ink: 'ink', lip: 2, shape: 'key'},
  keyAmber: {
    face: 'amberTint',
    edge: 'edge',
    ink: 'amberInk',
    lip: 2,
    shape: 'key',
  },
} satisfies Record<string, Finish>;

export type ButtonKind = keyof typeof FINISHES;

/** The color for whatever is written on a button of this kind. */
export function inkOf(kind: ButtonKind, disabled?: boolean): ColorName {
  return disabled ? 'muted' : FINISHES[kind].ink;
}

export interface LippedProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled'
> {
  kind: ButtonKind;
  disabled?: boolean;
  /** The least height, lip included. */
  height?: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A flat face that sinks onto a darker lip. Every button and key is one. */
export function Lipped({
  kind,
  disabled,
  height = MIN_TARGET,
  style,
  faceStyle,
  children,
  ...pressableProps
}: LippedProps) {
  const palette = usePalette();
  const finish = FINISHES[kind];
  const lip = disabled ? 0 : finish.lip;
  const borderRadius = RADIUS[finish.shape];
  const backgroundColor = palette[disabled ? 'keyAlt' : finish.face];
  const sunk = lip > 0 ? {transform: [{translateY: lip}]} : styles.faded;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={[styles.target, style]}
      {...pressableProps}>
      {({pressed}) => (
        <>
          {lip > 0 && (
            <View
              style={[
                styles.lip,
                {top: lip, borderRadius, backgroundColor: palette[finish.edge]},
              ]}
            />
          )}
          <View
            // Math on a labeled face would be a second stop for TalkBack.
            aria-hidden={pressableProps['aria-label'] !== undefined}
            style={[
              styles.face,
              {minHeight: height - lip, marginBottom: lip},
              {borderRadius, backgroundColor},
              faceStyle,
              pressed && sunk,
            ]}>
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET, borderRadius: RADIUS.key, userSelect: 'none'},
  lip: {position: 'absolute', left: 0, right: 0, bottom: 0},
  face: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  faded: {opacity: 0.7},
});
