import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Mode} from '../../climb/work/types';
import type {Problem} from '../../course/problem';
import {useDraft} from '../../hooks/useProblem';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {ToolButton} from '../common/ToolButton';
import {FixedRoom} from './parts/FixedRoom';
import {responseFrom} from './controls/reading';
import {TapGuard} from '../common/TapGuard';
import {useControls} from './controls/useControls';
import type {Field} from './controls/view';

interface MainButtonProps {
  problem: Problem;
  isOpen: boolean;
  field: Field;
}

interface ActionRowProps extends MainButtonProps {
  id: string;
  mode: Mode;
  isRadioOn: boolean;
  isWhyOn: boolean;
}

const Tool = memo(ToolButton);

/** Check and Next are one button, so that it keeps the focus as it changes. */
function MainButton({problem, isOpen, field}: MainButtonProps) {
  const {check, next} = useControls();
  const {isTight} = useSizes();
  const isEmpty = useDraft(draft =>
    field === 'answer'
      ? !responseFrom(problem, draft)
      : !draft[field]?.row.length,
  );
  return isOpen ? (
    <Button
      kind="work"
      label={t('practice.check')}
      disabled={isEmpty}
      onPress={check}
    />
  ) : (
    <Button
      kind="onward"
      label={t('practice.next')}
      iconAfter={isTight ? undefined : 'arrowRight'}
      onPress={next}
    />
  );
}

export const ActionRow = memo(function ActionRow({
  id,
  mode,
  isRadioOn,
  isWhyOn,
  ...main
}: ActionRowProps) {
  const controls = useControls();
  const {gutter} = useSizes();
  return (
    <FixedRoom>
      <View style={[styles.row, {gap: gutter / 2}]}>
        {mode === 'test' ? (
          <TapGuard scene={id}>
            <Tool
              icon="skip"
              label={t('practice.skip')}
              disabled={!main.isOpen}
              onPress={controls.skip}
              style={styles.tool}
            />
          </TapGuard>
        ) : (
          <>
            <Tool
              icon="radio"
              kind={isRadioOn ? 'toolOn' : 'tool'}
              label={t('practice.radio')}
              aria-expanded={isRadioOn}
              disabled={!main.isOpen}
              onPress={controls.callRadio}
              style={styles.tool}
            />
            <Tool
              icon="why"
              kind={isWhyOn ? 'toolOn' : 'tool'}
              label={t('practice.why')}
              aria-expanded={isWhyOn}
              onPress={controls.toggleWhy}
              style={styles.tool}
            />
          </>
        )}
        <Tool
          icon="pencil"
          label={t('practice.scratchpad')}
          onPress={controls.openScratchpad}
        />
        <TapGuard
          scene={`${id} ${main.isOpen}`}
          testID="main-action"
          style={styles.main}>
          <MainButton {...main} />
        </TapGuard>
      </View>
    </FixedRoom>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  tool: {minWidth: 54},
  main: {flex: 1},
});
