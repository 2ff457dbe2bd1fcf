import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Offer} from '../../../climb/work/types';
import {useHasLargeText} from '../../../hooks/useTextScale';
import {t} from '../../../i18n';
import {TapGuard} from '../../common/TapGuard';
import {useControls} from '../controls/useControls';
import {MoveChip} from './MoveChip';

interface ChipRowProps {
  /** Names the line that the offers are for. */
  scene: string;
  offers: Offer[];
  /** Its question's options, if it has any, take the place of the offers. */
  asking?: Offer;
  hasFigure: boolean;
}

/** The percent of the row, gaps aside, that short chips share evenly. */
const EVEN_SHARE = 88;

export const ChipRow = memo(function ChipRow({
  scene,
  offers,
  asking,
  hasFigure,
}: ChipRowProps) {
  const {chooseMove, chooseOption} = useControls();
  // Openings take a row each, unless a figure needs the height.
  const sharesRow = hasFigure && offers.length === 2;
  const inRow = useHasLargeText() && offers.length === 4 ? 2 : offers.length;
  return (
    <TapGuard
      scene={`${scene} ${asking?.label}`}
      role="group"
      aria-label={t('practice.moves.name')}
      style={styles.row}>
      {asking?.question?.kind === 'option'
        ? asking.question.options.map(({option, label}, place) => (
            <MoveChip
              key={place}
              label={label}
              onPress={() => chooseOption(asking, option)}
            />
          ))
        : offers.map((offer, place) => (
            <MoveChip
              key={place}
              label={offer.label}
              verb={offer.verb}
              part={offer.part}
              operation={offer.operation}
              minWidth={
                sharesRow || offer.source.kind === 'rule'
                  ? `${EVEN_SHARE / inRow}%`
                  : '100%'
              }
              onPress={() => chooseMove(offer)}
            />
          ))}
    </TapGuard>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
});
