import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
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

interface HomeLinksProps {
  links: HomeLink[];
  onOpen(link: HomeLink): void;
}

/** A row of quiet buttons. Two have room for their icons beside their labels. */
export function HomeLinks({links, onOpen}: HomeLinksProps) {
  const {t} = useTranslation();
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
          <Label variant="caption" weight="medium" color="white">
            {t(`home.links.${link}`)}
          </Label>
        </Lipped>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {gap: 8},
  row: {flexDirection: 'row'},
  share: {flex: 1},
  above: {gap: 1},
  beside: {flexDirection: 'row', gap: 8, paddingVertical: 6},
});
