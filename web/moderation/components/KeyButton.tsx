import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {ActivityIndicator} from 'react-native';
import {Touchable} from '../../../src/components/buttons/Touchable';
import {Icon} from '../../../src/components/Icon';
import {Text} from '../../../src/components/Text';
import {useIsWideLayout} from '../../../src/hooks/useIsWideLayout';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../../src/theme';
import {useShortcuts} from '../useShortcuts';
import {KeyHint} from './KeyHint';

const TONES = {
  neutral: {background: 'fill', content: 'text'},
  tinted: {background: 'accentTint', content: 'accent'},
  primary: {background: 'accent', content: 'onAccent'},
  danger: {background: 'danger', content: 'onAccent'},
} as const;

export type Tone = keyof typeof TONES;

interface KeyButtonProps {
  label: string;
  /** `KeyboardEvent.key` in lower case. */
  keyName: string;
  tone?: Tone;
  role?: 'button' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A control that shows its keyboard shortcut and responds to it. */
export const KeyButton = ({
  label,
  keyName,
  role = 'button',
  isChecked,
  tone = isChecked ? 'tinted' : 'neutral',
  isLoading = false,
  onPress,
}: KeyButtonProps) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const isWide = useIsWideLayout();
  const {background, content} = TONES[tone];
  useShortcuts({[keyName]: isLoading ? undefined : onPress});

  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isChecked && styles.checked,
        {backgroundColor: colors[background]},
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {role === 'checkbox' && (
        <Icon
          icon={isChecked ? SquareCheck : Square}
          size={18}
          color={content}
        />
      )}
      <Text
        variant={role === 'button' ? 'body' : 'caption'}
        weight="bold"
        color={content}
        style={styles.label}>
        {label}
      </Text>
      {isWide && <KeyHint keyName={keyName} />}
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  label: {flexShrink: 1},
  checked: {borderColor: colors.accent},
}));
