import {memo} from 'react';
import type {Sentence} from '../../i18n';
import {Label} from '../common/Label';
import {SentenceView} from '../math/SentenceView';

interface SectionTitleProps {
  overline: string;
  title: Sentence;
}

export const SectionTitle = memo(function SectionTitle({
  overline,
  title,
}: SectionTitleProps) {
  return (
    <>
      <Label variant="overline" color="accent">
        {overline}
      </Label>
      <SentenceView sentence={title} variant="heading" role="heading" />
    </>
  );
});
