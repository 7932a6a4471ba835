import {FormikProvider, useFormik} from 'formik';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {object} from 'yup';
import type {Option} from '../../../src/components/inputs/options';
import {FormTextField} from '../../../src/components/inputs/TextField';
import {ChipGroup} from '../../../src/components/layout/ChipGroup';
import {Row} from '../../../src/components/layout/Stack';
import {MAX_NOTE_LENGTH} from '../../../src/const/reports';
import {useIsWideLayout} from '../../../src/hooks/useIsWideLayout';
import {radii, spacing} from '../../../src/theme';
import {createTextSchema} from '../../../src/utils/validation';
import {useShortcuts} from '../useShortcuts';
import {KeyButton, type Tone} from './KeyButton';
import {KeyHint} from './KeyHint';

export interface DecisionValues<Reason> {
  reason: Reason | undefined;
  note: string;
  removesContent: boolean;
}

/** One possible decision. Each optional property adds a field to its form. */
export interface DecisionChoice<Reason extends string = string> {
  label: string;
  keyName: string;
  tone: Tone;
  reasons?: Option<Reason>[];
  defaultReason?: Reason;
  noteLabel?: string;
  /** The initial state of "Also remove the content". */
  removesContent?: boolean;
  onSubmit: (values: DecisionValues<Reason>) => void;
}

interface DecisionFormProps<Reason extends string> {
  choice: DecisionChoice<Reason>;
  isPending: boolean;
  onCancel: () => void;
}

const decisionSchema = object({note: createTextSchema({max: MAX_NOTE_LENGTH})});

export const DecisionForm = <Reason extends string>({
  choice,
  isPending,
  onCancel,
}: DecisionFormProps<Reason>) => {
  const {t} = useTranslation(['console', 'moderation', 'common']);
  const isWide = useIsWideLayout();
  const formRef = useRef<View>(null);
  const noteRef = useRef<TextInput>(null);
  const form = useFormik<DecisionValues<Reason>>({
    initialValues: {
      reason: choice.defaultReason ?? choice.reasons?.[0]?.value,
      note: '',
      removesContent: choice.removesContent ?? false,
    },
    validationSchema: decisionSchema,
    onSubmit: async values => choice.onSubmit(values),
  });
  const {values, setFieldValue, submitForm} = form;

  // Otherwise Enter would press the list row or tab that still has the focus.
  useEffect(() => formRef.current?.focus(), []);
  useShortcuts({n: () => noteRef.current?.focus()});

  return (
    <FormikProvider value={form}>
      <View ref={formRef} tabIndex={-1} style={styles.form}>
        {choice.reasons && (
          <View role="radiogroup" aria-label={t('moderation:notice.reason')}>
            <ChipGroup>
              {choice.reasons.map(({value, label}, index) => (
                <KeyButton
                  key={value}
                  role="radio"
                  label={label}
                  keyName={String(index + 1)}
                  isChecked={values.reason === value}
                  onPress={() => setFieldValue('reason', value)}
                />
              ))}
            </ChipGroup>
          </View>
        )}
        {choice.noteLabel ? (
          <FormTextField
            ref={noteRef}
            name="note"
            label={choice.noteLabel}
            trailing={isWide && <KeyHint keyName="n" />}
            onSubmitEditing={submitForm}
          />
        ) : null}
        <Row gap="sm" style={styles.actions}>
          {choice.removesContent !== undefined && (
            <KeyButton
              role="checkbox"
              label={t('decision.removesContent')}
              keyName="c"
              isChecked={values.removesContent}
              onPress={() =>
                setFieldValue('removesContent', !values.removesContent)
              }
            />
          )}
          <KeyButton
            label={choice.label}
            keyName="enter"
            tone={choice.tone === 'danger' ? 'danger' : 'primary'}
            isLoading={isPending}
            onPress={submitForm}
          />
          <KeyButton
            label={t('common:actions.cancel')}
            keyName="escape"
            onPress={onCancel}
          />
        </Row>
      </View>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  // The padding leaves room for the focus outline.
  form: {
    gap: spacing.md,
    marginHorizontal: -spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  actions: {flexWrap: 'wrap'},
});
