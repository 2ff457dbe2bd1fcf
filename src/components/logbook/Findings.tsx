import {frequentMistakes, weakestSkills} from '../../climb/history/logbook';
import type {Climb} from '../../climb/types';
import {t} from '../../i18n';
import {Section} from './Section';
import {SkillLinks, type SkillActions} from './SkillLinks';

interface FindingsProps extends SkillActions {
  climb: Climb;
}

export function Findings({climb, ...actions}: FindingsProps) {
  const weakest = weakestSkills(climb);
  const mistakes = frequentMistakes(climb);
  return (
    <>
      {weakest.length > 0 && (
        <Section title={t('logbook.weakest')}>
          {weakest.map(({skill, ...tally}) => (
            <SkillLinks
              key={skill.id}
              skill={skill}
              title={skill.title}
              detail={t('logbook.tally', tally)}
              {...actions}
            />
          ))}
        </Section>
      )}
      {mistakes.length > 0 && (
        <Section title={t('logbook.mistakes')}>
          {mistakes.map(({mistake, count, skill}) => (
            <SkillLinks
              key={mistake}
              skill={skill}
              title={t(`mistakeNames.${mistake}`)}
              detail={t('logbook.times', {count, skill: skill.title})}
              {...actions}
            />
          ))}
        </Section>
      )}
    </>
  );
}
