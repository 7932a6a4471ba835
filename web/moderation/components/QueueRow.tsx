import {Touchable} from '../../../src/components/buttons/Touchable';
import {Icon, type IconComponent} from '../../../src/components/Icon';
import {Column, Row} from '../../../src/components/layout/Stack';
import {Text} from '../../../src/components/Text';
import {createStyles, spacing} from '../../../src/theme';
import {formatElapsedTime} from '../../../src/utils/format';

export interface QueueRowContent {
  icon: IconComponent;
  title: string;
  excerpt?: string;
  status?: string;
  isUrgent?: boolean;
  createdAt: string;
}

interface QueueRowProps extends QueueRowContent {
  isSelected: boolean;
  onPress: () => void;
}

export const QueueRow = ({
  icon,
  title,
  excerpt,
  status,
  isUrgent,
  createdAt,
  isSelected,
  onPress,
}: QueueRowProps) => {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}>
      <Icon icon={icon} size={20} color={isSelected ? 'accent' : 'textMuted'} />
      <Column isFlexible style={styles.lines}>
        <Row gap="sm">
          <Column isFlexible>
            <Text weight="bold" numberOfLines={2}>
              {title}
            </Text>
          </Column>
          <Text variant="caption" color="textMuted">
            {formatElapsedTime(createdAt)}
          </Text>
        </Row>
        {excerpt ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {excerpt}
          </Text>
        ) : null}
        {status ? (
          <Text
            variant="caption"
            weight="semibold"
            color={isUrgent ? 'danger' : 'text'}>
            {status}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selectedRow: {
    borderLeftColor: colors.brand,
    backgroundColor: colors.accentTint,
  },
  lines: {gap: 2},
}));
