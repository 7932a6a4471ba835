import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {usePostAudiences} from '../../../api/posts';
import type {PostKind} from '../../../api/schema';
import {Chip} from '../../../components/buttons/Chip';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import type {DraftAudience} from '../../../store/draftsSlice';

const AUDIENCE_ICONS = {
  public: Globe,
  friends: UserRoundCheck,
  club: UsersRound,
  event: CalendarDays,
};

const getTargetKey = (target: DraftAudience): string =>
  target.clubId ?? target.eventId ?? target.audience;

const useAudienceOptions = (kind: PostKind) => {
  const {t} = useTranslation('feed');
  const {data} = usePostAudiences();
  const {clubs = [], events = []} = kind === 'post' && data ? data : {};
  const buildOption = (label: string, target: DraftAudience) => ({
    label,
    target,
    value: getTargetKey(target),
    icon: AUDIENCE_ICONS[target.audience],
    description: t(`readers.${target.audience}`),
  });
  return [
    buildOption(t('audiences.friends'), {audience: 'friends'}),
    buildOption(t('audiences.public'), {audience: 'public'}),
    ...clubs.map(({id, name}) =>
      buildOption(name, {audience: 'club', clubId: id}),
    ),
    ...events.map(({id, name}) =>
      buildOption(name, {audience: 'event', eventId: id}),
    ),
  ];
};

interface AudiencePickerProps {
  kind: PostKind;
  target: DraftAudience;
  isReadOnly: boolean;
  onChange: (target: DraftAudience) => void;
}

export const AudiencePicker = ({
  kind,
  target,
  isReadOnly,
  onChange,
}: AudiencePickerProps) => {
  const {t} = useTranslation('feed');
  const [sheetProps, openSheet] = useSheet();
  const options = useAudienceOptions(kind);
  const findOption = (key: string) => options.find(({value}) => value === key);
  const selectedKey = getTargetKey(target);

  return (
    <>
      <Chip
        kind="menu"
        isSelected
        icon={AUDIENCE_ICONS[target.audience]}
        label={findOption(selectedKey)?.label ?? t('composer.audienceTitle')}
        onPress={isReadOnly ? undefined : openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title={t('composer.audienceTitle')}
        options={options}
        value={selectedKey}
        onChange={key => onChange(findOption(key)?.target ?? target)}
      />
    </>
  );
};
