import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import type {CommentDetail, PostDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {RemovalNotice} from '../../moderation/components/RemovalNotice';

/** Tells the author why nobody else sees their post or comment. */
export const ModerationNotice = ({
  content,
}: {
  content: PostDetail | CommentDetail;
}) => {
  const {t} = useTranslation('feed');
  if (content.state === 'removed') {
    return <RemovalNotice reason={content.removalReason} />;
  }
  return content.isUnderReview ? (
    <Notice icon={EyeOff} body={t('post.underReview')} />
  ) : null;
};
