import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {useHasLargeText} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {ListRow} from '../common/ListRow';

export function Benefits() {
  const {sharesWithFamily} = useServices().billing;
  const hasLargeText = useHasLargeText();
  const benefits = [
    {icon: 'mountain', title: 'legs', detail: 'legsDetail'},
    {
      icon: 'users',
      title: 'climbers',
      detail: sharesWithFamily ? 'familyDetail' : 'climbersDetail',
    },
    {icon: 'shieldCheck', title: 'once', detail: 'onceDetail'},
  ] as const;
  return (
    <View role="list" style={styles.list}>
      {benefits.map(({icon, title, detail}) => (
        <View key={title} accessible role="listitem" style={styles.item}>
          <ListRow
            icon={hasLargeText ? undefined : icon}
            title={t(`unlock.${title}`)}
            detail={t(`unlock.${detail}`)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginTop: 6},
  // Rows that cannot be tapped sit closer together.
  item: {marginVertical: -4},
});
