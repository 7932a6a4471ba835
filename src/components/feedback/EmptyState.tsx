import type {ReactNode} from 'react';
import {Image} from 'react-native';
import {illustrations} from '../../assets/illustrations';
import {createStyles, radii, spacing} from '../../theme';
import {Button, type ButtonProps} from '../buttons/Button';
import type {IconComponent} from '../Icon';
import {IconTile} from '../layout/IconTile';
import {Column, Row} from '../layout/Stack';
import {Text} from '../Text';

interface EmptyStateProps {
  /** Give either an illustration or an icon. */
  illustration?: keyof typeof illustrations;
  icon?: IconComponent;
  title: string;
  body: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  children?: ReactNode;
}

export const EmptyState = ({
  illustration,
  icon,
  title,
  body,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) => {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.container}>
      {icon && <IconTile icon={icon} size={72} />}
      {illustration && (
        <Row aria-hidden>
          {illustrations[illustration].map((source, index) => (
            <Image
              key={index}
              source={source}
              style={[styles.picture, index === 1 && styles.middlePicture]}
            />
          ))}
        </Row>
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {body}
        </Text>
      </Column>
      {children}
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Column>
    </Column>
  );
};

const useStyles = createStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  picture: {
    width: 68,
    height: 68,
    marginTop: spacing.lg,
    borderRadius: radii.pill,
  },
  middlePicture: {
    zIndex: 1,
    width: 98,
    height: 98,
    marginTop: 0,
    marginHorizontal: -spacing.lg,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  text: {maxWidth: 320},
  actions: {minWidth: 220, maxWidth: '100%'},
}));
