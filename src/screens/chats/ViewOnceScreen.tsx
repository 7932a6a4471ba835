import Flag from 'lucide-react-native/icons/flag';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useConversation} from '../../api/chats';
import {getErrorMessage} from '../../api/errors';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {Column, Row} from '../../components/layout/Stack';
import {useSheet} from '../../components/sheets/useSheet';
import {Text} from '../../components/Text';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {usePlatform} from '../../services/context';
import {createStyles, spacing, useTheme} from '../../theme';
import {ReportSheet} from '../moderation/components/ReportSheet';
import {
  useDisappearingMedia,
  type OpenedMedia,
} from './hooks/useDisappearingMedia';

// The caching image component is avoided here, because it cannot evict one image.
const MediaContent = ({file, isVideo}: OpenedMedia) => {
  const {t} = useTranslation('chats');
  const {Video} = usePlatform().media;
  return isVideo ? (
    <Video
      uri={file.uri}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Image
      accessible
      aria-label={t('disappearing.image')}
      source={{uri: file.uri}}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
};

const ViewOnceScreen = ({navigation, route}: ScreenProps<'ViewOnce'>) => {
  const {t} = useTranslation(['chats', 'common']);
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const {conversationId, messageId} = route.params;
  const peer = useConversation(conversationId).data?.peer;
  const {media, error} = useDisappearingMedia(conversationId, messageId);
  const [reportProps, openReport] = useSheet();

  // After a reload in the browser, the thread is not below the viewer.
  const returnToThread = () => navigation.popTo('Thread', {conversationId});

  if (error) {
    return (
      <Screen variant="modal">
        <EmptyState
          icon={TimerOff}
          title={t('common:notFoundTitle')}
          body={getErrorMessage(error)}
          action={{
            label: t('disappearing.backToChat'),
            onPress: returnToThread,
          }}
        />
      </Screen>
    );
  }
  return (
    <View
      style={[
        styles.viewer,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <StatusBar barStyle="light-content" />
      <Row gap="sm" style={styles.bar}>
        <IconButton
          icon={X}
          color="onMedia"
          label={t('common:actions.close')}
          onPress={goBack}
        />
        <Column isFlexible>
          <Text weight="bold" color="onMedia" align="center" numberOfLines={1}>
            {peer?.displayName}
          </Text>
        </Column>
        <IconButton
          icon={Flag}
          size={22}
          color="onMedia"
          label={t('common:actions.report')}
          isDisabled={!media}
          onPress={openReport}
        />
      </Row>
      <View style={styles.content}>
        {media ? (
          <MediaContent {...media} />
        ) : (
          <ActivityIndicator
            aria-label={t('common:loading')}
            size="large"
            color={colors.onMedia}
          />
        )}
      </View>
      <Text
        variant="caption"
        color="onNavyMuted"
        align="center"
        style={styles.hint}>
        {t('disappearing.viewerHint')}
      </Text>
      <ReportSheet
        {...reportProps}
        targetType="message"
        targetId={messageId}
        userId={peer?.id}
        evidence={media?.file.formPart}
      />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.mediaBackdrop},
  bar: {minHeight: 56, paddingHorizontal: spacing.xs},
  content: {flex: 1, justifyContent: 'center'},
  hint: {padding: spacing.lg},
}));

export default ViewOnceScreen;
