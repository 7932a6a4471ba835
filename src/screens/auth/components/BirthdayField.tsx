import {useField} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {Field} from '../../../components/inputs/Field';
import {TextField} from '../../../components/inputs/TextField';
import {Column, Row} from '../../../components/layout/Stack';
import type {BirthdayParts} from '../profileForm';

const PARTS = [
  {name: 'day', length: 2},
  {name: 'month', length: 2},
  {name: 'year', length: 4},
] as const;

export const BirthdayField = () => {
  const {t} = useTranslation('auth');
  const [{value}, {touched, error}, {setValue}] =
    useField<BirthdayParts>('birthday');
  const inputs = useRef<(TextInput | null)[]>([]);

  return (
    <Field label={t('profile.birthday')} error={touched ? error : undefined}>
      <Row gap="sm">
        {PARTS.map(({name, length}, index) => (
          <Column key={name} isFlexible style={name === 'year' && styles.year}>
            <TextField
              ref={input => {
                inputs.current[index] = input;
              }}
              label={t(`profile.${name}`)}
              isLabelHidden
              isInvalid={touched && Boolean(error)}
              placeholder={t(`profile.datePlaceholders.${name}`)}
              value={value[name]}
              inputMode="numeric"
              hint={t(`profile.${name}`)}
              maxLength={length}
              onChangeText={text => {
                const digits = text.replace(/\D/g, '');
                setValue({...value, [name]: digits});
                if (digits.length === length) {
                  inputs.current[index + 1]?.focus();
                }
              }}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({year: {flex: 1.5}});
