import { Text, type ColorName } from '@earnstile/ui';
import { Fragment, type ReactNode } from 'react';
import { SHORT_PROMPT } from './card-face';
import { sizeFor } from './mode';

/** People draw a gap with as many underscores as they like. */
const GAPS = /_{3,}/;
const EMPTY_GAP = '_____';

interface GapSentenceProps {
  sentence: string;
  filling: string;
  color: ColorName;
}

/** A sentence with what is being typed standing in each of its gaps. */
export function GapSentence({
  sentence,
  filling,
  color,
}: GapSentenceProps): ReactNode {
  const typed = filling.trim();
  return sentence.split(GAPS).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && (
        <Text
          testID="gap"
          variant={sizeFor(sentence, SHORT_PROMPT)}
          color={color}
          tw={typed ? 'underline' : ''}
        >
          {typed || EMPTY_GAP}
        </Text>
      )}
      {part}
    </Fragment>
  ));
}
