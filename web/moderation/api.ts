import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {apiClient, fetchJson} from '../../src/api/client';
import {getErrorCode} from '../../src/api/errors';
import {updatePagedItems, usePagedQuery} from '../../src/api/paging';
import type {
  AppealDecision,
  AuditEntry,
  CaseDecision,
  CaseDetail,
  CaseSummary,
  MemberRecord,
  ModeratedVenue,
  NewContent,
  PendingAppeal,
  PendingVerification,
  ReviewType,
  VenueInput,
  VenueState,
  VenueStateChange,
  VerificationDecision,
} from '../../src/api/schema';
import {showToast} from '../../src/components/feedback/toast';
import {i18n} from '../../src/i18n';

export const consoleKey = ['moderation', 'console'];

const getListKey = (resource: string): QueryKey => [...consoleKey, resource];

const useConsoleList = <Item>(resource: string, params: object = {}) =>
  usePagedQuery<Item>({
    queryKey: [...getListKey(resource), params],
    path: `/moderation/${resource}`,
    params,
  });

/** Sends a decision that takes the item `id` out of the list `resource`. */
const useDecision = <Body>(
  resource: string,
  id: string,
  sendDecision: (path: string, body: Body) => Promise<unknown>,
) => {
  const queryClient = useQueryClient();
  const removeItem = () =>
    queryClient.setQueriesData(
      {queryKey: getListKey(resource)},
      updatePagedItems<{id: string}>(items =>
        items.filter(item => item.id !== id),
      ),
    );
  return useMutation({
    mutationFn: (body: Body) =>
      sendDecision(`/moderation/${resource}/${id}`, body),
    onSuccess: () => {
      removeItem();
      showToast(i18n.t('console:decision.saved'));
    },
    onError: error => {
      if (getErrorCode(error) === 'already_decided') {
        removeItem();
      }
    },
    onSettled: () => {
      // The tabs stay mounted below the console; they need no reload per case.
      queryClient.invalidateQueries({refetchType: 'none'});
      queryClient.invalidateQueries({queryKey: consoleKey});
    },
  });
};

const postDecision = (path: string, body: object) =>
  apiClient.post(`${path}/decision`, body);

export const useCases = () => useConsoleList<CaseSummary>('cases');

export const useCaseDetail = (caseId: string) =>
  useQuery({
    queryKey: [...consoleKey, 'case', caseId],
    queryFn: () => fetchJson<CaseDetail>(`/moderation/cases/${caseId}`),
  });

export const useDecideCase = (caseId: string) =>
  useDecision<CaseDecision>('cases', caseId, postDecision);

export const useNewContent = (type: ReviewType) =>
  useConsoleList<NewContent>(`content/${type}`);

export const useDecideContent = ({targetType, id}: NewContent) =>
  useDecision<CaseDecision>(`content/${targetType}`, id, postDecision);

export const useAppeals = () => useConsoleList<PendingAppeal>('appeals');

export const useDecideAppeal = (appealId: string) =>
  useDecision<AppealDecision>('appeals', appealId, postDecision);

export const useVerifications = () =>
  useConsoleList<PendingVerification>('verifications');

export const useDecideVerification = (verificationId: string) =>
  useDecision<VerificationDecision>(
    'verifications',
    verificationId,
    postDecision,
  );

export const useModeratedVenues = (state: VenueState, query: string) =>
  useConsoleList<ModeratedVenue>('venues', {state, query});

export const useChangeVenueState = (venueId: string) =>
  useDecision<VenueStateChange>('venues', venueId, (path, body) =>
    apiClient.put(`${path}/state`, body),
  );

export const useEditVenue = (venueId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: VenueInput) =>
      apiClient.put(`/moderation/venues/${venueId}`, body),
    onSuccess: () => queryClient.invalidateQueries(),
  });
};

export const useMembers = (query: string) =>
  useConsoleList<MemberRecord>('members', {query});

export const useUnsuspendMember = (userId: string) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      apiClient.delete(`/moderation/members/${userId}/suspension`),
    onSuccess: () => showToast(i18n.t('console:actions.unsuspend')),
    onSettled: () => queryClient.invalidateQueries(),
  });
};

export const useAuditLog = (subjectId?: string) =>
  useConsoleList<AuditEntry>('audit-log', {subjectId});
