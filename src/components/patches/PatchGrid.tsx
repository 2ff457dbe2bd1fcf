import {StyleSheet, View} from 'react-native';
import type {Patch} from '../../climb/history/patches';
import {COLUMN_WIDTH} from '../../config/spacing';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
import {PatchTile} from './PatchTile';

interface PatchGridProps {
  patches: Patch[];
}

const ART_SIZE = {regular: 102, tight: 84};

export function PatchGrid({patches}: PatchGridProps) {
  const {width, isTight} = useSizes();
  const usualColumns = width >= COLUMN_WIDTH ? 4 : 3;
  const columns = useHasLargeText() ? usualColumns - 1 : usualColumns;
  return (
    <View style={styles.grid}>
      {patches.map(patch => (
        <PatchTile
          key={patch.id}
          patch={patch}
          columns={columns}
          artSize={isTight ? ART_SIZE.tight : ART_SIZE.regular}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 16,
    marginHorizontal: -6,
  },
});
