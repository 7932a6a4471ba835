import {Icon, type IconComponent} from '../../../../components/Icon';
import {Text} from '../../../../components/Text';
import {createStyles} from '../../../../theme';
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
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <MessageMeta {...props} color="textMuted" />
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
  label: {flexShrink: 1},
}));
