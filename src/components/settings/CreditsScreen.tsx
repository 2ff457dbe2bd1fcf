import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {BRAND_SCENE} from '../../config/scenery';
import {t} from '../../i18n';
import {GlassNote} from '../common/GlassNote';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {ListRow} from '../common/ListRow';
import {RowGroup} from '../common/RowGroup';
import {Tappable} from '../common/Tappable';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';
import licenses from './licenses.generated.json';

function Credit({work}: {work: keyof typeof licenses}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <RowGroup>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <ListRow
          title={t(`settings.credits.${work}.name`)}
          detail={t(`settings.credits.${work}.detail`)}
          trailing={
            <Icon
              name={isOpen ? 'chevronDown' : 'chevronRight'}
              color="muted"
            />
          }
        />
      </Tappable>
      {isOpen &&
        licenses[work].map((paragraph, index) => (
          <Label
            key={index}
            variant="caption"
            color="muted"
            style={styles.paragraph}>
            {paragraph}
          </Label>
        ))}
    </RowGroup>
  );
}

interface CreditsScreenProps {
  onBack(): void;
}

export function CreditsScreen({onBack}: CreditsScreenProps) {
  return (
    <ScreenFrame
      legIndex={BRAND_SCENE}
      topBar={<TopBar title={t('settings.credits.title')} onBack={onBack} />}>
      <Credit work="fredoka" />
      <Credit work="katex" />
      <Credit work="lucide" />
      <GlassNote icon="mountain" text={t('settings.credits.ours')} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  paragraph: {marginBottom: 12},
});
