import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {createStyles, radii, spacing} from '../../theme';
import {useHasLargeText} from '../../theme/fontScale';
import {Button} from '../buttons/Button';
import {Icon, type IconComponent} from '../Icon';
import {Column, Row} from '../layout/Stack';
import {Text} from '../Text';

interface NoticeProps {
  body: string;
  tone?: 'info' | 'danger';
  icon?: IconComponent;
  action?: {label: string; onPress: () => void};
}

/** An inline explanation or error. */
export const Notice = ({body, tone = 'info', icon, action}: NoticeProps) => {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isDanger = tone === 'danger';
  const color = isDanger ? 'danger' : 'textMuted';
  useAnnouncement(isDanger ? body : undefined);
  return (
    <Row gap="md" role={isDanger ? 'alert' : undefined} style={styles.notice}>
      <Icon
        icon={icon ?? (isDanger ? CircleAlert : Info)}
        size={18}
        color={color}
      />
      <Column isFlexible>
        <Text variant="caption" weight="medium" color={color}>
          {body}
        </Text>
        {action && hasLargeText && (
          <Button
            variant="link"
            isCompact
            {...action}
            style={styles.stackedAction}
          />
        )}
      </Column>
      {action && !hasLargeText && (
        <Button variant="link" isCompact {...action} style={styles.action} />
      )}
    </Row>
  );
};

const useStyles = createStyles(({colors}) => ({
  notice: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  stackedAction: {alignSelf: 'flex-start'},
  action: {maxWidth: '40%', marginVertical: -spacing.md},
}));
