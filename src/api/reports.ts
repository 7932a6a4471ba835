import {useMutation} from '@tanstack/react-query';
import {apiClient} from './client';
import {usePagedQuery} from './paging';
import type {OwnReport, ReportCreation} from './schema';

/** A Blob in the browser; a file descriptor for FormData on the phone. */
export type Evidence = Blob | {uri: string; name: string; type: string};

const EVIDENCE_TIMEOUT_MS = 5 * 60 * 1000;

const createReport = async (body: ReportCreation): Promise<OwnReport> =>
  (await apiClient.post<OwnReport>('/reports', body)).data;

const uploadEvidence = async ({
  reportId,
  evidence,
}: {
  reportId: string;
  evidence: Evidence;
}): Promise<void> => {
  const form = new FormData();
  form.append('file', evidence as Blob);
  await apiClient.putForm(`/reports/${reportId}/evidence`, form, {
    timeout: EVIDENCE_TIMEOUT_MS,
  });
};

/** After a failed upload, `submitReport` repeats only the upload. */
export const useSubmitReport = (evidence?: Evidence) => {
  const meta = {isErrorShownInline: true};
  const creation = useMutation({mutationFn: createReport, meta});
  const upload = useMutation({mutationFn: uploadEvidence, meta});

  const uploadAnyEvidence = ({id}: OwnReport) =>
    evidence && upload.mutate({reportId: id, evidence});

  return {
    submitReport: (body: ReportCreation) =>
      creation.data
        ? uploadAnyEvidence(creation.data)
        : creation.mutate(body, {onSuccess: uploadAnyEvidence}),
    isPending: creation.isPending || upload.isPending,
    isSuccess: evidence ? upload.isSuccess : creation.isSuccess,
    error: creation.error ?? upload.error,
  };
};

export const useOwnReports = () =>
  usePagedQuery<OwnReport>({
    queryKey: ['moderation', 'ownReports'],
    path: '/reports',
  });
