import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Touchable} from '../buttons/Touchable';
import {Icon, type IconComponent} from '../Icon';
import {Column} from '../layout/Stack';
import {Text} from '../Text';
import {Field, FieldBox, type FieldProps} from './Field';

interface SelectBoxProps {
  icon?: IconComponent;
  /** The chosen value as shown; empty shows the placeholder. */
  valueText: string;
  placeholder?: string;
  hasError?: boolean;
}

export const SelectBox = ({
  icon,
  valueText,
  placeholder,
  hasError,
}: SelectBoxProps) => (
  <FieldBox icon={icon} hasError={hasError}>
    <Column isFlexible>
      <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={2}>
        {valueText || placeholder}
      </Text>
    </Column>
    {!icon && <Icon icon={ChevronDown} size={18} color="textMuted" />}
  </FieldBox>
);

/** Looks like an input and opens a sheet. */
export const SelectField = ({
  icon,
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: FieldProps & SelectBoxProps & {onPress: () => void}) => (
  <Field {...fieldProps}>
    <Touchable
      aria-label={[fieldProps.label, valueText || placeholder]
        .filter(Boolean)
        .join(': ')}
      accessibilityHint={fieldProps.error ?? fieldProps.hint}
      onPress={() => onPress()}>
      <SelectBox
        {...{icon, valueText, placeholder}}
        hasError={Boolean(fieldProps.error)}
      />
    </Touchable>
  </Field>
);
