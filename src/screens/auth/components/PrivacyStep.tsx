import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {boolean, object, string} from 'yup';
import type {PrivacyPreset} from '../../../api/schema';
import {LinkRow} from '../../../components/buttons/LinkRow';
import {Checkbox} from '../../../components/inputs/Checkbox';
import {ChoiceCard} from '../../../components/inputs/ChoiceCard';
import {Field} from '../../../components/inputs/Field';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import {i18n} from '../../../i18n';

export interface PrivacyValues {
  privacyPreset: PrivacyPreset | null;
  rulesAccepted: boolean;
  sensitiveDataConsent: boolean;
}

const consentSchema = boolean().isTrue(() =>
  i18n.t('auth:setup.consentRequired'),
);

export const privacySchema = object({
  privacyPreset: string().required(() => i18n.t('auth:setup.presetRequired')),
  rulesAccepted: consentSchema,
  sensitiveDataConsent: consentSchema,
});

const PRESETS = [
  {preset: 'open', icon: Eye},
  {preset: 'discreet', icon: EyeOff},
] as const;
const LEGAL_PAGES = ['rules', 'terms', 'privacy'] as const;

export const PrivacyStep = () => {
  const {t} = useTranslation(['auth', 'legal']);
  const navigation = useNavigation();
  const {values, errors, submitCount, setFieldValue} =
    useFormikContext<PrivacyValues>();
  const shownErrors = submitCount > 0 ? errors : {};

  return (
    <>
      <Field
        label={t('setup.privacy.title')}
        isLabelHidden
        error={shownErrors.privacyPreset}>
        <Column
          role="radiogroup"
          aria-label={t('setup.privacy.title')}
          gap="md">
          {PRESETS.map(({preset, icon}) => (
            <ChoiceCard
              key={preset}
              isSelected={values.privacyPreset === preset}
              onSelect={() => setFieldValue('privacyPreset', preset)}>
              <ListRow
                leading={
                  <IconTile
                    icon={icon}
                    background={
                      values.privacyPreset === preset ? 'surface' : 'accentTint'
                    }
                  />
                }
                title={t(`setup.${preset}`)}
                subtitle={t(`setup.${preset}Hint`)}
              />
            </ChoiceCard>
          ))}
        </Column>
      </Field>
      <Field
        label={t('legal:rules.title')}
        isLabelHidden
        error={shownErrors.rulesAccepted ?? shownErrors.sensitiveDataConsent}>
        <Checkbox
          label={t('setup.acceptRules')}
          isChecked={values.rulesAccepted}
          onChange={isChecked => setFieldValue('rulesAccepted', isChecked)}
        />
        <Checkbox
          label={t('setup.consent')}
          isChecked={values.sensitiveDataConsent}
          onChange={isChecked =>
            setFieldValue('sensitiveDataConsent', isChecked)
          }
        />
      </Field>
      <LinkRow
        links={LEGAL_PAGES.map(page => ({
          label: t(`legal:${page}.title`),
          onPress: () => navigation.navigate('Legal', {page}),
        }))}
      />
    </>
  );
};
