import {Row} from '../../../src/components/layout/Stack';
import {Text} from '../../../src/components/Text';
import {createStyles} from '../../../src/theme';

interface KeyHintProps {
  keyName: string;
  label?: string;
}

export const KeyHint = ({keyName, label}: KeyHintProps) => {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.hint}>
      <Text variant="small" color="textMuted" align="center" style={styles.key}>
        {keyName}
      </Text>
      {label ? (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      ) : null}
    </Row>
  );
};

const useStyles = createStyles(({colors}) => ({
  hint: {gap: 6},
  key: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    textTransform: 'capitalize',
  },
}));
