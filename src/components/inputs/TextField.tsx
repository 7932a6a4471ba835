import {useField} from 'formik';
import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, type TextInput, type TextInputProps} from 'react-native';
import {spacing} from '../../theme';
import {countCharacters} from '../../utils/validation';
import type {IconComponent} from '../Icon';
import {Field, FieldBox, type FieldProps} from './Field';
import {ThemedTextInput} from './ThemedTextInput';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconComponent;
  /** Shows a counter. Longer text stays in the field, for validation to refuse. */
  maxCharacters?: number;
  /** Marks the box when a surrounding Field shows the error. */
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  maxCharacters,
  isInvalid = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacters
    ? `${countCharacters(inputProps.value ?? '')}/${maxCharacters}`
    : undefined;

  return (
    <Field {...{label, isLabelHidden, hint, error, counter}}>
      <FieldBox
        icon={icon}
        isFocused={isFocused}
        hasError={isInvalid || Boolean(error)}>
        <ThemedTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
};

/** A TextField bound to a Formik field. It shows its error once touched. */
export const FormTextField = ({
  name,
  ...props
}: TextFieldProps & {name: string}) => {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => setValue(text)}
      // An untouched, empty field shows no error, so that leaving it moves nothing.
      onBlur={() => value && setTouched(true)}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});
