import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {useMe} from '../../api/me';
import {IconButton} from '../../components/buttons/IconButton';
import {confirmAction} from '../../components/feedback/confirm';
import {Notice} from '../../components/feedback/Notice';
import {showToast} from '../../components/feedback/toast';
import {ThemedTextInput} from '../../components/inputs/ThemedTextInput';
import {Screen} from '../../components/layout/Screen';
import {Column, Row} from '../../components/layout/Stack';
import {Avatar} from '../../components/people/Avatar';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import type {DraftAudience} from '../../store/draftsSlice';
import {AttachmentStrip} from './components/AttachmentStrip';
import {AudiencePicker} from './components/AudiencePicker';
import {ComposerToolbar} from './components/ComposerToolbar';
import {DraftLength} from './components/DraftLength';
import {useComposer} from './hooks/useComposer';
import type {FeedRoutes} from './routes';

const getDefaultTarget = (params: FeedRoutes['Composer']): DraftAudience => {
  if (params?.clubId) {
    return {audience: 'club', clubId: params.clubId};
  }
  return params?.eventId
    ? {audience: 'event', eventId: params.eventId}
    : {audience: 'friends'};
};

const ComposerScreen = ({route}: ScreenProps<'Composer'>) => {
  const {t} = useTranslation(['feed', 'common']);
  const me = useMe();
  const goBack = useGoBack();
  const composer = useComposer('post', getDefaultTarget(route.params));
  const {draft, updateDraft} = composer;
  const hasAttachments = draft.attachments.length > 0;

  const closeKeepingDraft = () => {
    if (composer.hasContent) {
      showToast(t('composer.draftSaved'));
    }
    goBack();
  };

  const confirmDraftDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('composer.discardTitle'),
      body: t('composer.discardBody'),
      confirmLabel: t('common:discard.confirm'),
    });
    if (isConfirmed) {
      composer.discardDraft();
      goBack();
    }
  };

  return (
    <Screen
      variant="modal"
      title={t('composer.title')}
      onBack={closeKeepingDraft}
      actions={
        composer.hasContent && (
          <IconButton
            icon={Trash}
            label={t('composer.discard')}
            color="textMuted"
            size={20}
            isDisabled={composer.isPublishing}
            onPress={confirmDraftDeletion}
          />
        )
      }
      footer={
        <>
          {composer.errorMessage && (
            <Notice tone="danger" body={composer.errorMessage} />
          )}
          <DraftLength length={composer.textLength} />
          <ComposerToolbar composer={composer} />
        </>
      }>
      <Row gap="md">
        <Avatar user={{displayName: me.displayName, photo: me.photos[0]}} />
        <Column isFlexible style={styles.audience}>
          <AudiencePicker
            kind="post"
            target={draft.target}
            isReadOnly={composer.isPublishing}
            onChange={target => updateDraft({target})}
          />
        </Column>
      </Row>
      <ThemedTextInput
        autoFocus
        multiline
        // Makes a browser grow the field with its text, as a phone does.
        numberOfLines={Platform.OS === 'web' ? 1 : undefined}
        readOnly={composer.isPublishing}
        aria-label={t('composer.placeholder')}
        placeholder={t('composer.placeholder')}
        value={draft.text}
        onChangeText={text => updateDraft({text})}
        style={[styles.input, !hasAttachments && styles.tallInput]}
      />
      {hasAttachments && <AttachmentStrip composer={composer} />}
      <Notice icon={ShieldCheck} body={t('composer.rules')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  audience: {alignItems: 'flex-start'},
  input: {
    minHeight: 48,
    padding: 0,
    textAlignVertical: 'top',
    fontSize: 17,
    lineHeight: 24,
  },
  tallInput: {flexGrow: 1},
});

export default ComposerScreen;
