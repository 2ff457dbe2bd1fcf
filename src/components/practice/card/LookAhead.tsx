import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import {usePalette} from '../../../hooks/usePalette';
import {t} from '../../../i18n';
import {Label} from '../../common/Label';
import {TextButton} from '../../common/TextButton';
import {useControls} from '../controls/useControls';

interface LookAheadProps {
  skillId: string;
}

export function LookAhead({skillId}: LookAheadProps) {
  const {amberTint} = usePalette();
  const {openLesson} = useControls();
  return (
    <View style={[styles.note, {backgroundColor: amberTint}]}>
      <Label variant="caption" color="amberInk" style={styles.words}>
        {t('practice.card.lookAhead')}
      </Label>
      <TextButton
        icon="book"
        color="amberInk"
        label={t('practice.card.lesson')}
        onPress={() => openLesson(skillId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 8,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: RADIUS.key,
  },
  words: {flex: 1, paddingVertical: 4},
});
