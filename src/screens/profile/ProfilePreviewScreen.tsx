import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PreviewAudience, ProfileField} from '../../api/schema';
import {useProfilePreview} from '../../api/users';
import {Chip} from '../../components/buttons/Chip';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {CoverSkeleton} from '../../components/feedback/Skeleton';
import type {IconComponent} from '../../components/Icon';
import {SegmentedControl} from '../../components/inputs/SegmentedControl';
import {ChipGroup} from '../../components/layout/ChipGroup';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {ProfileOverview} from './components/ProfileOverview';
import {PROFILE_FIELDS} from './profileFields';

const AUDIENCES: PreviewAudience[] = ['stranger', 'friend'];

interface FieldGroupProps {
  title: string;
  icon: IconComponent;
  fields: ProfileField[];
}

const FieldGroup = ({title, icon, fields}: FieldGroupProps) => {
  const {t} = useTranslation('profile');
  return fields.length > 0 ? (
    <Section title={title}>
      <ChipGroup>
        {fields.map(field => (
          <Chip key={field} icon={icon} label={t(`privacy.fields.${field}`)} />
        ))}
      </ChipGroup>
    </Section>
  ) : null;
};

const ProfilePreviewScreen = () => {
  const {t} = useTranslation('profile');
  const [audience, setAudience] = useState<PreviewAudience>('stranger');
  const query = useProfilePreview(audience);

  return (
    <Screen
      layout="scroll"
      title={t('preview.title')}
      footer={
        <SegmentedControl
          label={t('preview.title')}
          options={AUDIENCES.map(value => ({
            value,
            label: t(`preview.${value}`),
          }))}
          value={audience}
          onChange={setAudience}
        />
      }>
      <QueryBoundary query={query} skeleton={<CoverSkeleton />}>
        {preview => (
          <ProfileOverview profile={preview} viewerKinkIds={[]}>
            <FieldGroup
              title={t('preview.hidden')}
              icon={EyeOff}
              fields={PROFILE_FIELDS.filter(
                field => !preview.sharedFields.includes(field),
              )}
            />
            <FieldGroup
              title={t('preview.shared')}
              icon={Eye}
              fields={PROFILE_FIELDS.filter(field =>
                preview.sharedFields.includes(field),
              )}
            />
          </ProfileOverview>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default ProfilePreviewScreen;
