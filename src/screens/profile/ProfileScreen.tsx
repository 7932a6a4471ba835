import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMe} from '../../api/me';
import type {MemberProfile} from '../../api/schema';
import {useMemberProfile} from '../../api/users';
import {Button} from '../../components/buttons/Button';
import {QueryFallback} from '../../components/feedback/QueryBoundary';
import {CoverSkeleton} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {UserClubsSection} from '../clubs/components/UserClubsSection';
import {PostList} from '../feed/components/PostList';
import {UserTripsSection} from '../trips/components/UserTripsSection';
import {FollowButton} from './components/FollowButton';
import {ProfileFooter} from './components/ProfileFooter';
import {ProfileMenu} from './components/ProfileMenu';
import {ProfileOverview} from './components/ProfileOverview';
import {RelationshipSection} from './components/RelationshipSection';

interface ProfileContentProps {
  profile: MemberProfile;
  isOwn: boolean;
}

const ProfileContent = ({profile, isOwn}: ProfileContentProps) => {
  const {t} = useTranslation('profile');
  const {kinkIds} = useMe();
  return (
    <PostList
      source={{type: 'user', id: profile.id}}
      header={
        <ProfileOverview
          profile={profile}
          viewerKinkIds={isOwn ? [] : kinkIds}
          action={!isOwn && <FollowButton profile={profile} />}>
          {!isOwn && <RelationshipSection profile={profile} />}
          <UserTripsSection userId={profile.id} />
          <UserClubsSection userId={profile.id} />
          <View style={styles.postsHeading}>
            <Section variant="heading" title={t('member.posts')} />
          </View>
        </ProfileOverview>
      }
    />
  );
};

const ProfileScreen = ({route, navigation}: ScreenProps<'Profile'>) => {
  const {t} = useTranslation('profile');
  const isOwn = useMe().id === route.params.userId;
  const query = useMemberProfile(route.params.userId);
  const profile = query.data;

  if (!profile) {
    return (
      <Screen variant={query.isLoading ? 'overlay' : 'detail'} layout="scroll">
        <QueryFallback query={query} skeleton={<CoverSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="overlay"
      layout="fixed"
      title={profile.displayName}
      actions={!isOwn && <ProfileMenu profile={profile} />}
      footer={
        isOwn ? (
          <Button
            label={t('member.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <ProfileFooter profile={profile} />
        )
      }>
      <ProfileContent profile={profile} isOwn={isOwn} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  postsHeading: {marginTop: spacing.md, marginBottom: -spacing.md},
});

export default ProfileScreen;
