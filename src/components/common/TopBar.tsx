import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenEdges} from '../../hooks/useScreenEdges';
import {t} from '../../i18n';
import {Pill, PillButton} from './Pill';

interface TopBarProps {
  title?: string;
  onBack?(): void;
  onClose?(): void;
  /** Gives way when the bar is too narrow. */
  leading?: ReactNode;
  /** Pills at the far end. */
  children?: ReactNode;
}

/** Floats over the top of a screen, clear of the status bar. */
export function TopBar({
  title,
  onBack,
  onClose,
  leading,
  children,
}: TopBarProps) {
  const {top, left, right} = useScreenEdges();
  return (
    <View style={[styles.bar, {top, left, right}]}>
      {onBack && (
        <PillButton
          icon="chevronLeft"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <PillButton icon="x" label={t('common.close')} onPress={onClose} />
      )}
      {title !== undefined && <Pill role="heading" label={title} />}
      {leading}
      <View style={[styles.trailing, {flexShrink: leading ? 0 : 1}]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginLeft: 'auto',
  },
});
