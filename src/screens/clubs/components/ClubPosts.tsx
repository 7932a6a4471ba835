import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClubDetail} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {spacing} from '../../../theme';
import {PostSection} from '../../feed/components/PostSection';

export const ClubPosts = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  if (!club.viewerRole) {
    return (
      <EmptyState
        icon={Lock}
        title={t('posts.lockedTitle')}
        body={t('posts.lockedBody')}
      />
    );
  }
  return (
    <>
      {club.state === 'active' && (
        <Button
          variant="tinted"
          icon={SquarePen}
          label={t('posts.write')}
          style={styles.button}
          onPress={() => navigation.navigate('Composer', {clubId: club.id})}
        />
      )}
      <PostSection source={{type: 'club', id: club.id}} />
    </>
  );
};

const styles = StyleSheet.create({
  button: {margin: spacing.lg, marginBottom: 0},
});
