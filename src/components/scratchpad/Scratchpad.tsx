import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {isPadFull} from '../../drawing/scratch';
import type {Stroke} from '../../drawing/types';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {usePalette} from '../../hooks/usePalette';
import {t} from '../../i18n';
import {Card} from '../common/Card';
import {Label} from '../common/Label';
import {ToolButton} from '../common/ToolButton';
import {PadPage} from './PadPage';

interface ScratchpadProps {
  strokes: Stroke[];
  onChange(strokes: Stroke[]): void;
  onClose(): void;
}

const TOOLS = [
  {name: 'pen', icon: 'pencil'},
  {name: 'eraser', icon: 'eraser'},
] as const;

export function Scratchpad({strokes, onChange, onClose}: ScratchpadProps) {
  const {paper} = usePalette();
  const [size, measuring] = useMeasuredSize();
  const [tool, setTool] = useState<'pen' | 'eraser'>('pen');
  const [cleared, setCleared] = useState<Stroke[]>();
  const isEmpty = strokes.length === 0;
  const isFull = isPadFull(strokes);
  useAnnouncement(isFull ? t('scratchpad.full') : undefined);

  function handleChange(changed: Stroke[]) {
    setCleared(undefined);
    onChange(changed);
  }

  function handleClear() {
    setCleared(strokes);
    setTool('pen');
    onChange([]);
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('scratchpad.page', {count: strokes.length})}
        {...measuring}
        style={[styles.page, {backgroundColor: paper}]}>
        {isEmpty && (
          <Label color="muted" centered>
            {t('scratchpad.empty')}
          </Label>
        )}
        {size && size.height > 0 && (
          <PadPage
            key={`${size.width} ${size.height} ${isEmpty}`}
            size={size}
            strokes={strokes}
            isErasing={tool === 'eraser'}
            isFull={isFull}
            onChange={handleChange}
          />
        )}
      </View>
      {isFull && (
        <Label variant="caption" color="amberInk" weight="medium" centered>
          {t('scratchpad.full')}
        </Label>
      )}
      <View style={styles.row}>
        <View
          role="radiogroup"
          aria-label={t('scratchpad.tools')}
          style={[styles.row, styles.pair]}>
          {TOOLS.map(({name, icon}) => (
            <ToolButton
              key={name}
              role="radio"
              aria-checked={tool === name}
              kind={tool === name ? 'toolOn' : 'chip'}
              label={t(`scratchpad.${name}`)}
              icon={icon}
              onPress={() => setTool(name)}
              style={styles.button}
            />
          ))}
        </View>
        <ToolButton
          kind="chip"
          label={t(cleared ? 'scratchpad.undo' : 'scratchpad.clear')}
          icon={cleared ? 'undo' : 'trash'}
          disabled={isEmpty && !cleared}
          onPress={cleared ? () => handleChange(cleared) : handleClear}
          style={styles.button}
        />
        <ToolButton
          kind="chip"
          label={t('scratchpad.close')}
          aria-label={t('scratchpad.closeSpoken')}
          icon="chevronDown"
          onPress={onClose}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: 8, padding: 8},
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: 16,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', gap: 6},
  pair: {flex: 2},
  button: {flex: 1},
});
