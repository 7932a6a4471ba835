import {Icon, type IconComponent} from '../../../../components/Icon';
import {Row} from '../../../../components/layout/Stack';
import {Text} from '../../../../components/Text';
import {createStyles, spacing} from '../../../../theme';
import {Bubble, type BubbleProps} from './Bubble';
import {MessageMeta} from './MessageMeta';

interface PlaceholderBubbleProps extends BubbleProps {
  icon: IconComponent;
  label: string;
}

/** Stands where content has expired, or was removed or deleted. */
export const PlaceholderBubble = ({
  icon,
  label,
  ...props
}: PlaceholderBubbleProps) => {
  const styles = useStyles();
  return (
    <Bubble {...props} style={styles.bubble}>
      <Icon icon={icon} size={18} color="textMuted" />
      <Row style={styles.content}>
        <Text color="textMuted" style={styles.label}>
          {label}
        </Text>
        <MessageMeta {...props} color="textMuted" />
      </Row>
    </Bubble>
  );
};

const useStyles = createStyles(({colors}) => ({
  bubble: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.sm},
  label: {maxWidth: '100%'},
}));
