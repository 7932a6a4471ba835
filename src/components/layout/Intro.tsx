import {Text} from '../Text';
import {Column} from './Stack';

/** The large title and sentence that open a step or form. */
export const Intro = ({title, body}: {title: string; body?: string}) => (
  <Column gap="sm">
    <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
      {title}
    </Text>
    {body ? <Text color="textMuted">{body}</Text> : null}
  </Column>
);
