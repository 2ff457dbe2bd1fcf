import {StyleSheet, View} from 'react-native';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText, useTextScale} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {Icon, type IconName} from '../common/Icon';
import {Label} from '../common/Label';
import {Lipped} from '../common/Lipped';

const LINK_ICONS = {
  Homework: 'homework',
  Logbook: 'chart',
  RouteMap: 'map',
  Patches: 'award',
  Settings: 'settings',
} satisfies Record<string, IconName>;

export type HomeLink = keyof typeof LINK_ICONS;

const ONE_ROW: HomeLink[][] = [
  ['RouteMap', 'Homework', 'Logbook', 'Patches', 'Settings'],
];
const TWO_ROWS: HomeLink[][] = [
  ['RouteMap', 'Homework', 'Logbook'],
  ['Patches', 'Settings'],
];
/** The narrowest window in which all five labels fit side by side. */
const ONE_ROW_WIDTH = 360;

interface HomeLinksProps {
  onOpen(link: HomeLink): void;
}

interface LinkRowProps extends HomeLinksProps {
  links: HomeLink[];
}

/** A row of quiet buttons. Two have room for their icons beside their labels. */
function LinkRow({links, onOpen}: LinkRowProps) {
  const {buttonHeight} = useSizes();
  const isRow = !useHasLargeText();
  const isIconAbove = isRow && links.length > 2;
  return (
    <View style={[styles.links, isRow && styles.row]}>
      {links.map(link => (
        <Lipped
          key={link}
          kind="glass"
          height={isIconAbove ? buttonHeight : undefined}
          onPress={() => onOpen(link)}
          style={isRow && styles.share}
          faceStyle={isIconAbove ? styles.above : styles.beside}>
          <Icon name={LINK_ICONS[link]} color="white" size={21} />
          <Label
            variant={links.length > 3 ? 'tool' : 'caption'}
            weight="medium"
            color="white">
            {t(`home.links.${link}`)}
          </Label>
        </Lipped>
      ))}
    </View>
  );
}

/** One row where it fits, which leaves the mountain more height. */
export function HomeLinks({onOpen}: HomeLinksProps) {
  const {width, hasTwoColumns} = useSizes();
  const hasLargeText = useHasLargeText();
  const isWide = width / useTextScale() >= ONE_ROW_WIDTH;
  const rows = isWide && !hasTwoColumns && !hasLargeText ? ONE_ROW : TWO_ROWS;
  return rows.map(links => (
    <LinkRow key={links[0]} links={links} onOpen={onOpen} />
  ));
}

const styles = StyleSheet.create({
  links: {gap: 8},
  row: {flexDirection: 'row', gap: 6},
  share: {flex: 1},
  above: {gap: 2, paddingHorizontal: 0},
  beside: {flexDirection: 'row', gap: 8, paddingVertical: 6},
});
