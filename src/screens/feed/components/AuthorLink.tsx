import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PostDetail} from '../../../api/schema';
import {Touchable} from '../../../components/buttons/Touchable';
import {Column} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {UserName} from '../../../components/people/UserName';
import {Text} from '../../../components/Text';
import {sizes, spacing, type ColorName} from '../../../theme';
import {formatElapsedTime, joinDetails} from '../../../utils/format';

interface AuthorLinkProps {
  post: PostDetail;
  color?: ColorName;
}

/** The author, age and audience of a post. Opens the author's profile. */
export const AuthorLink = ({post, color}: AuthorLinkProps) => {
  const {t} = useTranslation('feed');
  const navigation = useNavigation();
  const {author, audience} = post;
  const audienceName =
    audience === 'public' || audience === 'friends'
      ? t(`audiences.${audience}`)
      : post.audienceName;

  return (
    <Touchable
      onPress={() => navigation.navigate('Profile', {userId: author.id})}
      style={styles.link}>
      <Avatar user={author} />
      <Column isFlexible>
        <UserName user={author} color={color} />
        <Text variant="caption" color={color ?? 'textMuted'} numberOfLines={2}>
          {joinDetails(formatElapsedTime(post.createdAt), audienceName)}
        </Text>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
