import {useNavigation} from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import type {PostSource} from '../../../api/postCache';
import {EmptyState} from '../../../components/feedback/EmptyState';

export const NoPosts = ({source}: {source: PostSource}) => {
  const {t} = useTranslation('feed');
  const navigation = useNavigation();
  const isOwn = useMe().id === source.id;
  const writeAction = {
    label: t('composer.title'),
    onPress: () => navigation.navigate('Composer'),
  };
  return (
    <EmptyState
      icon={MessageSquareText}
      title={t('timeline.title')}
      body={t(`timeline.${isOwn ? 'own' : source.type}`)}
      action={isOwn ? writeAction : undefined}
    />
  );
};
