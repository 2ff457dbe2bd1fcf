import {altitudeByDay, daysPracticed} from '../../climb/history/logbook';
import type {DayLog, Tally} from '../../climb/types';
import {useDays} from '../../hooks/useDays';
import {t} from '../../i18n';
import {AltitudeChart} from './AltitudeChart';
import {Section} from './Section';
import {Totals} from './Totals';

interface OverviewProps {
  latestDay?: DayLog;
  tally: Tally;
}

/** The only part of the Logbook that is drawn again once the earlier days are read. */
export function Overview({latestDay, tally}: OverviewProps) {
  const days = useDays(latestDay);
  return (
    <>
      <Totals days={daysPracticed(days)} tally={tally} />
      <Section title={t('logbook.chartTitle')}>
        <AltitudeChart days={altitudeByDay(days)} />
      </Section>
    </>
  );
}
