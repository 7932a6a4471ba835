import ScanEye from 'lucide-react-native/icons/scan-eye';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MessagePolicy, VisibilityLevel} from '../../api/schema';
import {usePrivacySettings} from '../../api/users';
import {Notice} from '../../components/feedback/Notice';
import {RadioList} from '../../components/inputs/RadioList';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {Card} from '../../components/layout/Card';
import {IconTile} from '../../components/layout/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {Column} from '../../components/layout/Stack';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {PROFILE_FIELDS} from './profileFields';

const LEVELS: VisibilityLevel[] = ['everyone', 'friends', 'nobody'];
const POLICIES: MessagePolicy[] = ['everyone', 'verified', 'friends', 'nobody'];

const PrivacyScreen = ({navigation}: ScreenProps<'Privacy'>) => {
  const {t} = useTranslation('profile');
  const {settings, changePrivacy} = usePrivacySettings();

  const buildOptions = <Value extends MessagePolicy>(values: Value[]) =>
    values.map(value => ({
      value,
      label: t(`privacy.levels.${value as MessagePolicy}`),
    }));

  return (
    <Screen title={t('privacy.title')}>
      <Card isFlush style={styles.preview}>
        <ListRow
          leading={<IconTile icon={ScanEye} />}
          title={t('privacy.previewTitle')}
          subtitle={t('privacy.previewSubtitle')}
          onPress={() => navigation.navigate('ProfilePreview')}
        />
      </Card>
      <Section title={t('privacy.whoCanSee')}>
        <Column gap="lg">
          {PROFILE_FIELDS.map(field => {
            const label = t(`privacy.fields.${field}`);
            const hint = t(`privacy.hints.${field}`, {defaultValue: ''});
            return (
              <Column key={field} gap="sm">
                <View>
                  <Text weight="bold">{label}</Text>
                  {hint ? (
                    <Text variant="caption" color="textMuted">
                      {hint}
                    </Text>
                  ) : null}
                </View>
                <SegmentedControl
                  label={label}
                  options={buildOptions(LEVELS)}
                  value={settings.visibility[field] ?? 'nobody'}
                  onChange={level =>
                    changePrivacy({visibility: {[field]: level}})
                  }
                />
              </Column>
            );
          })}
        </Column>
      </Section>
      <Section title={t('privacy.whoCanMessage')}>
        <RadioList
          label={t('privacy.whoCanMessage')}
          options={buildOptions(POLICIES)}
          value={settings.messagePolicy}
          onChange={messagePolicy => changePrivacy({messagePolicy})}
        />
      </Section>
      <Notice body={t('privacy.alwaysVisible')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: {paddingHorizontal: spacing.md, paddingVertical: 6},
});

export default PrivacyScreen;
