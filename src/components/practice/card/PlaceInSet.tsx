import {t} from '../../../i18n';
import {Label} from '../../common/Label';
import {useOccasion} from '../sky/useOccasion';

/** "3 of 10" in a test or the Weather Window, for a card that covers the top bar. */
export function PlaceInSet() {
  const progress = useOccasion()?.progress;
  return (
    progress && (
      <Label variant="tool" color="accent" maxScale={1.3}>
        {t('practice.sky.place', progress)}
      </Label>
    )
  );
}
