import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';

interface LabelledTextProps {
  label: string;
  /** Nothing is rendered without it. */
  text: string | null | undefined;
}

export const LabelledText = ({label, text}: LabelledTextProps) =>
  text ? (
    <Column gap="xs">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  ) : null;
