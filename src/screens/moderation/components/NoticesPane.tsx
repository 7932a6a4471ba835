import {useNavigation} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useStanding} from '../../../api/standing';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {QueryFallback} from '../../../components/feedback/QueryBoundary';
import {spacing} from '../../../theme';
import {NoticeCard} from './NoticeCard';

export const NoticesPane = () => {
  const {t} = useTranslation(['moderation', 'legal']);
  const navigation = useNavigation();
  const standing = useStanding();
  const openRules = {
    label: t('legal:rules.title'),
    onPress: () => navigation.navigate('Legal', {page: 'rules'}),
  };

  if (!standing.data) {
    return <QueryFallback query={standing} />;
  }
  const {notices} = standing.data;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {notices.length === 0 && (
        <EmptyState
          icon={ShieldCheck}
          title={t('standing.goodTitle')}
          body={t('standing.goodBody')}
          secondaryAction={openRules}
        />
      )}
      {notices.some(({isActive, kind}) => isActive && kind !== 'hide') && (
        <Notice body={t('standing.warning')} />
      )}
      {notices.map(notice => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {notices.length > 0 && <Button variant="link" {...openRules} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
