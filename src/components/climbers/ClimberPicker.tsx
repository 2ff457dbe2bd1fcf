import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Climber, ClimberSummary} from '../../climb/types';
import {BRAND_SCENE} from '../../config/scenery';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Label} from '../common/Label';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {ClimberCard} from './ClimberCard';
import {ManageDialog} from './ManageDialog';
import {Wordmark} from './Wordmark';

interface ClimberPickerProps {
  climbers: ClimberSummary[];
  isUnlocked: boolean;
  onAdd(): void;
  onOpen(id: string): void;
  onRename(id: string): void;
  onDelete(id: string): void;
  onBack?(): void;
}

export function ClimberPicker({
  climbers,
  isUnlocked,
  onAdd,
  onOpen,
  onRename,
  onDelete,
  onBack,
}: ClimberPickerProps) {
  const [managed, setManaged] = useState<Climber>();
  const hasClimbers = climbers.length > 0;

  function closeAnd(action: (id: string) => void, id: string) {
    setManaged(undefined);
    action(id);
  }

  return (
    <ScreenFrame
      legIndex={BRAND_SCENE}
      isSparse={!hasClimbers}
      topBar={<TopBar onBack={onBack} />}
      hero={<Wordmark />}
      sceneHeight={224}>
      {hasClimbers && (
        <Label
          variant="heading"
          color="white"
          role="heading"
          style={styles.heading}>
          {t('climbers.title')}
        </Label>
      )}
      {climbers.map(({climber, standing}) => (
        <ClimberCard
          key={climber.id}
          climber={climber}
          standing={standing}
          isUnlocked={isUnlocked}
          onOpen={() => onOpen(climber.id)}
          onManage={() => setManaged(climber)}
        />
      ))}
      <Button
        kind={hasClimbers ? 'glass' : 'onward'}
        icon="plus"
        label={t('climbers.add')}
        onPress={onAdd}
      />
      <Label variant="caption" color="mist" centered style={styles.note}>
        {t(hasClimbers ? 'climbers.holdHint' : 'climbers.welcome')}
      </Label>
      {managed && (
        <ManageDialog
          name={managed.name}
          onRename={() => closeAnd(onRename, managed.id)}
          onDelete={() => closeAnd(onDelete, managed.id)}
          onDismiss={() => setManaged(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 6},
  note: {paddingVertical: 6},
});
