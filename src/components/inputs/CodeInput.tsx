import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {createStyles, radii, spacing} from '../../theme';
import {Text} from '../Text';
import {Field} from './Field';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input lies over the boxes, so that paste and autofill work. */
export const CodeInput = ({label, value, error, onChange}: CodeInputProps) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === value.length && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}>
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
        />
      </View>
    </Field>
  );
};

const useStyles = createStyles(({colors}) => ({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  activeBox: {borderColor: colors.brand},
  invalidBox: {borderColor: colors.danger},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
}));
