import {useTranslation} from 'react-i18next';
import type {CaseReport, MemberReference} from '../../../src/api/schema';
import {QueryBoundary} from '../../../src/components/feedback/QueryBoundary';
import {RowsSkeleton} from '../../../src/components/feedback/Skeleton';
import {Column} from '../../../src/components/layout/Stack';
import {Text} from '../../../src/components/Text';
import {joinDetails} from '../../../src/utils/format';
import {useCaseDetail} from '../api';
import {formatMemberName, formatTimestamp} from '../format';
import {DetailCard} from './DetailPane';
import {Preview} from './Preview';

const ReportEntry = ({report}: {report: CaseReport}) => {
  const {t} = useTranslation(['console', 'moderation']);
  return (
    <Column>
      <Text weight="bold">
        {report.isReporterPictured
          ? t('pictured')
          : t(`moderation:reasons.${report.reason}`)}
      </Text>
      {report.note ? <Text selectable>{report.note}</Text> : null}
      <Text variant="caption" color="textMuted">
        {joinDetails(
          formatMemberName(report.reporter),
          formatTimestamp(report.createdAt),
        )}
      </Text>
    </Column>
  );
};

interface CaseEvidenceProps {
  caseId: string;
  subject: MemberReference | null;
}

/** The kept copies of a case's target, and its open reports. */
export const CaseEvidence = ({caseId, subject}: CaseEvidenceProps) => {
  const {t} = useTranslation('console');
  return (
    <QueryBoundary
      query={useCaseDetail(caseId)}
      skeleton={<RowsSkeleton rowCount={3} />}>
      {({versions, reports}) => (
        <>
          {versions.map((version, index) => (
            <Preview
              key={version.createdAt}
              preview={version}
              authorName={formatMemberName(subject)}
              isEarlierVersion={index > 0}
            />
          ))}
          {reports.length > 0 && (
            <DetailCard title={t('reportCount', {count: reports.length})}>
              {reports.map(report => (
                <ReportEntry key={report.id} report={report} />
              ))}
            </DetailCard>
          )}
        </>
      )}
    </QueryBoundary>
  );
};
