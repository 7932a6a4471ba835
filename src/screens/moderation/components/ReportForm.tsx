import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errors';
import type {ReportReason, TargetType} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {RadioList} from '../../../components/inputs/RadioList';
import {FormTextField} from '../../../components/inputs/TextField';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {MAX_NOTE_LENGTH, REPORT_REASONS} from '../../../const/reports';
import {REASON_ICONS} from '../icons';

export interface ReportValues {
  reason: ReportReason | null;
  note: string;
}

export const ReportFields = ({targetType}: {targetType: TargetType}) => {
  const {t} = useTranslation('moderation');
  const {values, setFieldValue} = useFormikContext<ReportValues>();
  return (
    <>
      <Column gap="sm">
        <Text color="textMuted">
          {t(targetType === 'message' ? 'report.messageIntro' : 'report.intro')}
        </Text>
        <RadioList
          label={t('notice.reason')}
          options={REPORT_REASONS.map(reason => ({
            value: reason,
            label: t(`reasons.${reason}`),
            icon: REASON_ICONS[reason],
          }))}
          value={values.reason}
          onChange={reason => setFieldValue('reason', reason)}
        />
      </Column>
      <FormTextField
        name="note"
        label={t('report.note')}
        multiline
        maxCharacters={MAX_NOTE_LENGTH}
      />
    </>
  );
};

interface ReportFooterProps {
  isPending: boolean;
  error: Error | null;
}

export const ReportFooter = ({isPending, error}: ReportFooterProps) => {
  const {t} = useTranslation('moderation');
  const {errors, submitCount, submitForm} = useFormikContext<ReportValues>();
  const message =
    (submitCount > 0 && errors.reason) || (error && getErrorMessage(error));
  return (
    <>
      {message ? <Notice tone="danger" body={message} /> : null}
      <Button
        label={t('report.send')}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
};
