import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {useCompleteProfile, useMe} from '../../api/me';
import {Button} from '../../components/buttons/Button';
import {Entrance} from '../../components/feedback/Entrance';
import {StepProgress} from '../../components/feedback/StepProgress';
import {KinkPicker} from '../../components/kinks/KinkPicker';
import {Intro} from '../../components/layout/Intro';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {getCurrentLanguage} from '../../i18n';
import {usePlatform} from '../../services/context';
import {spacing} from '../../theme';
import {AccountMenu} from './components/AccountMenu';
import {ErrorSummary} from './components/ErrorSummary';
import {LanguageField} from './components/LanguageField';
import {PhotosField} from './components/PhotosField';
import {
  privacySchema,
  PrivacyStep,
  type PrivacyValues,
} from './components/PrivacyStep';
import {BasicFields, BioField} from './components/ProfileFields';
import {
  basicsSchema,
  bioSchema,
  toProfileFields,
  toProfileValues,
  type ProfileValues,
} from './profileForm';
import {useTranslatedErrors} from './useTranslatedErrors';

const STEP_SCHEMAS = {
  basics: basicsSchema,
  photos: bioSchema,
  kinks: object(),
  privacy: privacySchema,
};
type Step = keyof typeof STEP_SCHEMAS;
const STEPS = Object.keys(STEP_SCHEMAS) as Step[];

const OnboardingScreen = () => {
  const {t} = useTranslation(['auth', 'common']);
  const me = useMe();
  const {device} = usePlatform();
  const completeProfile = useCompleteProfile();
  const [step, setStep] = useState<Step>('basics');
  const [isUploading, setIsUploading] = useState(false);
  const stepIndex = STEPS.indexOf(step);
  const [previousStep, nextStep] = [STEPS[stepIndex - 1], STEPS[stepIndex + 1]];

  const formik = useFormik<ProfileValues & PrivacyValues>({
    initialValues: {
      ...toProfileValues(me),
      privacyPreset: null,
      rulesAccepted: false,
      sensitiveDataConsent: false,
    },
    validationSchema: STEP_SCHEMAS[step],
    onSubmit: async values => {
      if (nextStep) {
        openStep(nextStep);
      } else if (values.privacyPreset) {
        completeProfile.mutate(
          {
            ...toProfileFields(values),
            language: getCurrentLanguage(),
            privacyPreset: values.privacyPreset,
            rulesAccepted: true,
            sensitiveDataConsent: true,
          },
          {onSuccess: () => device.triggerHaptic?.('success')},
        );
      }
    },
  });
  useTranslatedErrors(formik);

  const openStep = (newStep: Step): void => {
    // Keeps the values and hides the errors until `newStep` is submitted.
    formik.resetForm({values: formik.values});
    setStep(newStep);
  };

  const goToPreviousStep = previousStep && (() => openStep(previousStep));
  useAndroidBack(goToPreviousStep);

  const {kinkIds} = formik.values;
  const stepLabel = t('setup.step', {step: stepIndex + 1, total: STEPS.length});
  const submitLabels = {
    basics: t('common:actions.continue'),
    photos: t('common:actions.continue'),
    kinks:
      kinkIds.length > 0
        ? t('setup.continueWith', {count: kinkIds.length})
        : t('setup.skip'),
    privacy: t('setup.finish'),
  };

  return (
    <FormikProvider value={formik}>
      <Screen
        key={step}
        variant={previousStep ? 'detail' : 'tab'}
        onBack={goToPreviousStep}
        title={
          <Text variant="caption" weight="semibold" color="textMuted">
            {stepLabel}
          </Text>
        }
        actions={<AccountMenu />}
        footer={
          <>
            <ErrorSummary />
            <Button
              label={submitLabels[step]}
              isLoading={completeProfile.isPending || isUploading}
              onPress={formik.submitForm}
            />
          </>
        }>
        <StepProgress
          label={stepLabel}
          completedCount={stepIndex + 1}
          stepCount={STEPS.length}
        />
        <Entrance effect="slide" style={styles.step}>
          <Intro
            title={t(`setup.${step}.title`)}
            body={t(`setup.${step}.body`)}
          />
          {step === 'basics' && (
            <>
              <BasicFields />
              <LanguageField />
            </>
          )}
          {step === 'photos' && (
            <>
              <PhotosField onUploadingChange={setIsUploading} />
              <BioField />
            </>
          )}
          {step === 'kinks' && (
            <KinkPicker
              selectedIds={kinkIds}
              onChange={ids => formik.setFieldValue('kinkIds', ids)}
            />
          )}
          {step === 'privacy' && <PrivacyStep />}
        </Entrance>
      </Screen>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({step: {gap: spacing.lg}});

export default OnboardingScreen;
