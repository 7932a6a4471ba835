import type {ReactNode} from 'react';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {Icon, type IconComponent} from '../Icon';
import {Column, Row} from '../layout/Stack';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder says the same. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export const Field = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  children,
}: FieldProps & {counter?: string; children: ReactNode}) => {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Row gap="sm" style={styles.labelRow}>
          <Text variant="caption" weight="bold" style={styles.label}>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" color="textMuted">
              {counter}
            </Text>
          ) : null}
        </Row>
      )}
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}>
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
};

interface FieldBoxProps {
  icon?: IconComponent;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The filled, rounded box of an input. */
export const FieldBox = ({
  icon,
  isFocused,
  hasError,
  children,
}: FieldBoxProps) => {
  const styles = useStyles();
  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
      ]}>
      {icon && <Icon icon={icon} size={20} color="textMuted" />}
      {children}
    </Row>
  );
};

const useStyles = createStyles(({colors}) => ({
  field: {gap: 6},
  labelRow: {justifyContent: 'space-between'},
  label: {flexShrink: 1},
  box: {
    minHeight: sizes.control,
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focusedBox: {borderColor: colors.brand},
  invalidBox: {borderColor: colors.danger},
}));
