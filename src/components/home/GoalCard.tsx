import {StyleSheet, View} from 'react-native';
import {useSizes} from '../../hooks/useSizes';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import type {IconName} from '../common/Icon';
import {Label} from '../common/Label';
import {SegmentedProgress} from '../common/SegmentedProgress';
import type {Goal, Offer} from './goal';

interface GoalCardProps {
  goal: Goal;
  onContinue(): void;
  onOffer(offer: Offer): void;
}

const OFFER_ICONS: Record<Offer['kind'], IconName> = {
  campTest: 'flag',
  finalTest: 'flag',
  unlock: 'lockOpen',
  certificate: 'award',
};

export function GoalCard({goal, onContinue, onOffer}: GoalCardProps) {
  const {isTight} = useSizes();
  const {overline, title, remaining, progress, offer} = goal;
  return (
    <Card style={isTight ? styles.tightCard : styles.card}>
      <View style={styles.words}>
        <View style={styles.name}>
          <Label variant="overline" color="accent" style={styles.overline}>
            {overline}
          </Label>
          <Label variant="heading" role="heading">
            {title}
          </Label>
        </View>
        <Label variant="caption" color="muted" style={styles.remaining}>
          {remaining}
        </Label>
      </View>
      {progress && <SegmentedProgress {...progress} />}
      {offer && (
        <Button
          kind={offer.kind === 'unlock' ? 'chip' : 'work'}
          icon={OFFER_ICONS[offer.kind]}
          label={t(`home.offers.${offer.kind}`)}
          onPress={() => onOffer(offer)}
        />
      )}
      <Button
        kind="onward"
        label={t('common.continueClimb')}
        iconAfter="trendingUp"
        onPress={onContinue}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, paddingVertical: 14},
  tightCard: {gap: 6, paddingVertical: 10},
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 8,
  },
  name: {flexShrink: 1},
  // Written in capitals already, but for the m of meters.
  overline: {textTransform: 'none'},
  remaining: {flexGrow: 1, flexBasis: 116, textAlign: 'right'},
});
