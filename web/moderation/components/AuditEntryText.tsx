import {useTranslation} from 'react-i18next';
import type {AuditEntry} from '../../../src/api/schema';
import {Column} from '../../../src/components/layout/Stack';
import {Text} from '../../../src/components/Text';
import {joinDetails} from '../../../src/utils/format';
import {formatMemberName, formatTimestamp} from '../format';

export const AuditEntryText = ({entry}: {entry: AuditEntry}) => {
  const {t} = useTranslation(['console', 'moderation']);
  return (
    <Column>
      <Text weight="bold">
        {joinDetails(
          t(`actions.${entry.kind}`),
          entry.reason && t(`moderation:reasons.${entry.reason}`),
        )}
      </Text>
      {entry.note ? <Text selectable>{entry.note}</Text> : null}
      <Text variant="caption" color="textMuted">
        {joinDetails(
          t(`moderation:targets.${entry.targetType}`),
          formatMemberName(entry.moderator) || t('audit.automatic'),
          formatTimestamp(entry.createdAt),
          entry.endedAt && t('moderation:notice.ended'),
        )}
      </Text>
    </Column>
  );
};
