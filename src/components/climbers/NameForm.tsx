import {useState} from 'react';
import {KeyboardAvoidingView, StyleSheet, TextInput, View} from 'react-native';
import {nameFault} from '../../climb/climber';
import {MAX_NAME_LENGTH} from '../../config/climb';
import {BRAND_SCENE} from '../../config/scenery';
import {RADIUS} from '../../config/spacing';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {usePalette} from '../../hooks/usePalette';
import {useSizes} from '../../hooks/useSizes';
import {useTypeStyle} from '../../hooks/useTypeStyle';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Label} from '../common/Label';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';

interface NameFormProps {
  /** Absent for a new climber. */
  presentName?: string;
  onSave(name: string): void;
  onBack(): void;
}

export function NameForm({presentName, onSave, onBack}: NameFormProps) {
  const palette = usePalette();
  const {hasTwoColumns, buttonHeight} = useSizes();
  const {fontFamily, fontSize} = useTypeStyle({variant: 'key'});
  const [name, setName] = useState(presentName ?? '');
  const [stage, setStage] = useState<'typing' | 'refused' | 'saved'>('typing');
  const fault = nameFault(name);
  const isFaultShown = fault === 'too-long' || stage === 'refused';
  const error =
    fault && isFaultShown
      ? t(`climbers.faults.${fault}`, {most: MAX_NAME_LENGTH})
      : undefined;
  useAnnouncement(error);

  function handleChange(text: string) {
    setName(text);
    setStage('typing');
  }

  function handleSave() {
    setStage(fault ? 'refused' : 'saved');
    if (!fault && stage !== 'saved') {
      onSave(name);
    }
  }

  const title = t(
    presentName === undefined ? 'climbers.add' : 'climbers.renameTitle',
  );
  const colors = {
    color: palette.ink,
    borderColor: error ? palette.wrong : palette.accent,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenFrame
        legIndex={BRAND_SCENE}
        topBar={<TopBar title={title} onBack={onBack} />}
        sceneHeight={0}>
        <Card style={styles.card}>
          <Label variant="heading">{t('climbers.name')}</Label>
          <Label variant="caption" color={error ? 'wrong' : 'muted'}>
            {error ?? t('climbers.nameHelp')}
          </Label>
          <View style={[styles.entry, hasTwoColumns && styles.sideBySide]}>
            <TextInput
              aria-label={t('climbers.name')}
              value={name}
              onChangeText={handleChange}
              onSubmitEditing={handleSave}
              autoFocus
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              allowFontScaling={false}
              disableFullscreenUI
              enterKeyHint="done"
              submitBehavior="submit"
              style={[
                styles.field,
                colors,
                {fontFamily, fontSize, minHeight: buttonHeight},
              ]}
            />
            <Button
              kind="onward"
              label={t('climbers.save')}
              onPress={handleSave}
              style={styles.save}
            />
          </View>
        </Card>
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  card: {gap: 2},
  entry: {gap: 10, marginTop: 8},
  sideBySide: {flexDirection: 'row'},
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  save: {minWidth: 100},
});
