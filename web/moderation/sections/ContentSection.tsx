import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {NewContent, ReviewType} from '../../../src/api/schema';
import {TARGET_ICONS} from '../../../src/screens/moderation/icons';
import {useDecideContent, useNewContent} from '../api';
import {DetailPane} from '../components/DetailPane';
import {ListFilter} from '../components/ListFilter';
import {MemberHistory} from '../components/MemberHistory';
import {Panes} from '../components/Panes';
import {Preview} from '../components/Preview';
import type {QueueRowContent} from '../components/QueueRow';
import {SanctionBar} from '../components/SanctionBar';
import {formatMemberName, formatTargetTitle, formatTimestamp} from '../format';

const REVIEW_TYPES: ReviewType[] = [
  'post',
  'comment',
  'gallery',
  'event',
  'club',
  'user',
];

const getRowContent = (item: NewContent): QueueRowContent => ({
  icon: TARGET_ICONS[item.targetType],
  title: formatMemberName(item.author),
  excerpt: item.preview.title || item.preview.text,
  createdAt: item.preview.createdAt,
});

const ContentPane = ({item}: {item: NewContent}) => {
  const {t} = useTranslation('console');
  const decision = useDecideContent(item);
  return (
    <DetailPane
      title={formatTargetTitle(item.targetType, item.author)}
      subtitle={formatTimestamp(item.preview.createdAt)}
      footer={
        <SanctionBar
          dismissal={{label: t('decision.approve'), keyName: 'a'}}
          targetType={item.targetType}
          hasMember={item.author !== null}
          decision={decision}
        />
      }>
      <Preview
        preview={item.preview}
        authorName={formatMemberName(item.author)}
      />
      {item.author && <MemberHistory userId={item.author.id} />}
    </DetailPane>
  );
};

export const ContentSection = () => {
  const {t} = useTranslation('moderation');
  const [reviewType, setReviewType] = useState<ReviewType>('post');
  return (
    <Panes
      query={useNewContent(reviewType)}
      header={
        <ListFilter
          options={REVIEW_TYPES.map(value => ({
            value,
            label: t(`targets.${value}`),
          }))}
          value={reviewType}
          onChange={setReviewType}
        />
      }
      getRowContent={getRowContent}
      Detail={ContentPane}
    />
  );
};
