import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../../theme';
import {Touchable} from '../buttons/Touchable';
import {Icon, type IconComponent} from '../Icon';
import {Text} from '../Text';
import {Column} from './Stack';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Replaces `icon`, for an IconTile or a thumbnail. */
  leading?: ReactNode;
  /** Muted text before the arrow. */
  value?: string;
  /** Replaces the arrow; null leaves the place empty. Not a control if `onPress` is set. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
}

/** A settings or detail row. The parent supplies the horizontal gutter. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  color,
  onPress,
}: ListRowProps) => {
  const arrow = onPress && (
    <Icon icon={ChevronRight} size={18} color="textMuted" />
  );
  const content = (
    <>
      {leading ??
        (icon && <Icon icon={icon} size={20} color={color ?? 'textMuted'} />)}
      <Column isFlexible>
        <Text weight="bold" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? arrow : trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  value: {maxWidth: '45%'},
});
