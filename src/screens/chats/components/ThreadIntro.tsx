import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ChatConversation} from '../../../api/schema';
import {Column} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';

/** Fills a thread that has no messages. */
export const ThreadIntro = ({peer}: Pick<ChatConversation, 'peer'>) => {
  const {t} = useTranslation('chats');
  return (
    <Column gap="lg" style={styles.intro}>
      <Avatar user={peer} size={96} />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {t('emptyThread.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('emptyThread.body')}
        </Text>
      </Column>
    </Column>
  );
};

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  text: {maxWidth: 320},
});
