import {t} from '../../i18n';
import {StatusNote, type StatusTone} from '../common/StatusNote';

const TONES = {
  purchased: 'good',
  owned: 'good',
  'family-shared': 'good',
  pending: 'waiting',
  slow: 'waiting',
  none: 'caution',
  refunded: 'caution',
  error: 'bad',
  unreachable: 'bad',
} satisfies Record<string, StatusTone>;

export type StoreNews = keyof typeof TONES;

export function StoreNote({news}: {news: StoreNews}) {
  return <StatusNote tone={TONES[news]} text={t(`unlock.news.${news}`)} />;
}
