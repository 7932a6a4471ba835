import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {LocalMediaPreview} from '../../../components/media/LocalMediaPreview';
import {RemoveButton} from '../../../components/media/RemoveButton';
import type {LocalMedia} from '../../../services/media';
import type {MessageDraft} from '../../../store/sendQueueSlice';
import {radii, spacing} from '../../../theme';

interface AttachmentTrayProps {
  draft: MessageDraft;
  onRemove: (attachment: LocalMedia) => void;
  onDisappearingChange: (disappearing: boolean) => void;
}

export const AttachmentTray = ({
  draft,
  onRemove,
  onDisappearingChange,
}: AttachmentTrayProps) => {
  const {t} = useTranslation(['chats', 'common']);
  return (
    <View style={styles.tray}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.attachments}>
        {draft.attachments.map(attachment => (
          <View key={attachment.id}>
            <LocalMediaPreview media={attachment} style={styles.preview} />
            <RemoveButton
              label={t('common:actions.remove')}
              onPress={() => onRemove(attachment)}
            />
          </View>
        ))}
      </ScrollView>
      <SwitchRow
        icon={Timer}
        title={t('sources.viewOnce')}
        subtitle={t('disappearing.toggleHint')}
        isOn={draft.disappearing}
        onChange={onDisappearingChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tray: {gap: spacing.xs, paddingHorizontal: spacing.xs},
  attachments: {gap: spacing.sm},
  preview: {
    width: 84,
    height: 84,
    borderRadius: radii.control,
  },
});
