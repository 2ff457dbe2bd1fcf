import type {Sentence} from '../../i18n';
import {Label} from '../common/Label';
import {SentenceView} from '../math/SentenceView';

interface SectionTitleProps {
  overline: string;
  title: Sentence;
}

export function SectionTitle({overline, title}: SectionTitleProps) {
  return (
    <>
      <Label variant="overline" color="accent">
        {overline}
      </Label>
      <SentenceView sentence={title} variant="heading" role="heading" />
    </>
  );
}
