import {useQueryClient} from '@tanstack/react-query';
import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {getErrorCode} from '../../../api/errors';
import {useSubmitReport, type Evidence} from '../../../api/reports';
import type {TargetType} from '../../../api/schema';
import {
  BottomSheet,
  type BottomSheetProps,
} from '../../../components/sheets/BottomSheet';
import {MAX_NOTE_LENGTH} from '../../../const/reports';
import {i18n} from '../../../i18n';
import {createTextSchema} from '../../../utils/validation';
import {confirmDiscard} from '../../../components/feedback/confirmDiscard';
import {ReportFields, ReportFooter, type ReportValues} from './ReportForm';
import {ReportReceipt} from './ReportReceipt';

interface ReportSheetProps extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'onClosed'
> {
  targetType: TargetType;
  targetId: string;
  /** The member whom the sheet offers to block. */
  userId?: string;
  /** Disappearing media that is on screen, and no longer on the server. */
  evidence?: Evidence;
}

const reportSchema = object({
  reason: string().required(() => i18n.t('moderation:report.reasonRequired')),
  note: createTextSchema({max: MAX_NOTE_LENGTH}),
});

const TargetReportSheet = ({
  targetType,
  targetId,
  userId,
  evidence,
  isOpen,
  onClose,
  onClosed,
}: ReportSheetProps) => {
  const {t} = useTranslation('moderation');
  const queryClient = useQueryClient();
  const {submitReport, isPending, isSuccess, error} = useSubmitReport(evidence);
  const form = useFormik<ReportValues>({
    initialValues: {reason: null, note: ''},
    validationSchema: reportSchema,
    onSubmit: async ({reason, note}) => {
      if (reason) {
        submitReport({targetType, targetId, reason, note});
      }
    },
  });
  const isDuplicate = getErrorCode(error) === 'already_reported';
  const isReported = isSuccess || isDuplicate;

  const requestClose = async () => {
    if (isReported || (await confirmDiscard(form.values.note !== ''))) {
      onClose();
    }
  };

  // A hide or a block can unmount the sheet's owner, so the reload comes last.
  const finishReport = () => {
    onClosed?.();
    if (isReported) {
      queryClient.invalidateQueries();
    } else {
      form.resetForm();
    }
  };

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isOpen={isOpen}
        onClose={requestClose}
        onClosed={finishReport}
        title={isReported ? undefined : t('report.title')}
        footer={!isReported && <ReportFooter {...{isPending, error}} />}>
        {isReported ? (
          <ReportReceipt {...{isDuplicate, userId}} onDone={onClose} />
        ) : (
          <ReportFields targetType={targetType} />
        )}
      </BottomSheet>
    </FormikProvider>
  );
};

/** The key starts a new report when a viewer pages to another target. */
export const ReportSheet = (props: ReportSheetProps) => (
  <TargetReportSheet key={props.targetId} {...props} />
);
