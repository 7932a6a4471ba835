import {useTranslation} from 'react-i18next';
import type {
  CaseDecision,
  DecisionAction,
  ReportReason,
  TargetType,
} from '../../../src/api/schema';
import {REPORT_REASONS} from '../../../src/const/reports';
import {DecisionBar} from './DecisionBar';
import type {DecisionChoice} from './DecisionForm';

type Choice = DecisionChoice<ReportReason>;

interface SanctionBarProps {
  /** The choice that leaves the content as it is. */
  dismissal: Pick<Choice, 'label' | 'keyName' | 'noteLabel'>;
  targetType: TargetType;
  hasMember: boolean;
  defaultReason?: ReportReason;
  decision: {mutate: (body: CaseDecision) => void; isPending: boolean};
}

/** The decisions about reported or new content. */
export const SanctionBar = ({
  dismissal,
  targetType,
  hasMember,
  defaultReason,
  decision,
}: SanctionBarProps) => {
  const {t} = useTranslation(['console', 'moderation']);

  const buildSanction = (action: DecisionAction, keyName: string): Choice => ({
    label: t(`decision.${action}`),
    keyName,
    tone: action === 'suspend' ? 'danger' : 'tinted',
    reasons: REPORT_REASONS.map(value => ({
      value,
      label: t(`moderation:reasons.${value}`),
    })),
    defaultReason,
    noteLabel: t(hasMember ? 'decision.memberNote' : 'decision.internalNote'),
    // A report on a profile is usually about conduct, not about its photos.
    removesContent: action === 'remove' ? undefined : targetType !== 'user',
    onSubmit: values => decision.mutate({action, ...values}),
  });

  const choices: Choice[] = [
    {
      ...dismissal,
      tone: 'neutral',
      onSubmit: values => decision.mutate({action: 'dismiss', ...values}),
    },
    buildSanction('remove', 'r'),
    ...(hasMember
      ? [buildSanction('warn', 'w'), buildSanction('suspend', 's')]
      : []),
  ];
  return <DecisionBar choices={choices} isPending={decision.isPending} />;
};
