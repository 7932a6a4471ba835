import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberRecord} from '../../../src/api/schema';
import {EmptyState} from '../../../src/components/feedback/EmptyState';
import {useDebouncedValue} from '../../../src/hooks/useDebouncedValue';
import {i18n} from '../../../src/i18n';
import {formatDate, joinDetails} from '../../../src/utils/format';
import {useMembers, useUnsuspendMember} from '../api';
import {DecisionBar} from '../components/DecisionBar';
import type {DecisionChoice} from '../components/DecisionForm';
import {DetailPane} from '../components/DetailPane';
import {ListSearch} from '../components/ListSearch';
import {MemberHistory} from '../components/MemberHistory';
import {Panes} from '../components/Panes';
import type {QueueRowContent} from '../components/QueueRow';

const formatStatus = (member: MemberRecord): string =>
  joinDetails(
    member.status === 'suspended' && i18n.t('console:suspended'),
    member.isModerator && i18n.t('console:audit.moderator'),
    i18n.t('console:members.rank', {rank: member.verificationRank}),
  );

const getRowContent = (item: MemberRecord): QueueRowContent => ({
  icon: UserRound,
  title: item.displayName,
  status: formatStatus(item),
  isUrgent: item.status === 'suspended',
  createdAt: item.createdAt,
});

const MemberPane = ({item}: {item: MemberRecord}) => {
  const {t} = useTranslation('console');
  const {mutate, isPending} = useUnsuspendMember(item.id);
  const unsuspension: DecisionChoice = {
    label: t('decision.unsuspend'),
    keyName: 'u',
    tone: 'tinted',
    onSubmit: () => mutate(),
  };
  return (
    <DetailPane
      title={item.displayName}
      subtitle={joinDetails(
        formatStatus(item),
        t('members.joined', {date: formatDate(item.createdAt, 'dayMonthYear')}),
      )}
      footer={
        item.status === 'suspended' && (
          <DecisionBar choices={[unsuspension]} isPending={isPending} />
        )
      }>
      <MemberHistory userId={item.id} />
    </DetailPane>
  );
};

export const MembersSection = () => {
  const {t} = useTranslation('console');
  const [query, setQuery] = useState('');
  return (
    <Panes
      query={useMembers(useDebouncedValue(query))}
      header={
        <ListSearch
          label={t('members.search')}
          value={query}
          onChange={setQuery}
        />
      }
      emptyState={
        <EmptyState
          icon={Search}
          title={t('members.emptyTitle')}
          body={t('members.emptyBody')}
        />
      }
      getRowContent={getRowContent}
      Detail={MemberPane}
    />
  );
};
