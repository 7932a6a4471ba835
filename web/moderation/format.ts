import type {MemberReference, TargetType} from '../../src/api/schema';
import {i18n} from '../../src/i18n';
import {formatDate, joinDetails} from '../../src/utils/format';

export const formatTimestamp = (timestamp: string): string =>
  `${formatDate(timestamp, 'dayMonthYear')}, ${formatDate(timestamp, 'time')}`;

/** Returns an empty string when no member is involved. */
export const formatMemberName = (member: MemberReference | null): string =>
  member?.status === 'deleted'
    ? i18n.t('console:deletedMember')
    : (member?.displayName ?? '');

export const formatTargetTitle = (
  targetType: TargetType,
  author: MemberReference | null,
): string =>
  joinDetails(
    i18n.t(`moderation:targets.${targetType}`),
    formatMemberName(author),
  );
