import {useNavigation} from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Section} from '../../../components/layout/Section';
import {Column} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';

export const EventHosts = ({
  event: {organiser, club},
}: {
  event: EventDetail;
}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  return (
    <Section variant="heading" title={t('detail.hosts')}>
      <Column>
        <ListRow
          leading={<Avatar user={organiser} />}
          title={organiser.displayName}
          subtitle={t('detail.organiser')}
          onPress={() => navigation.navigate('Profile', {userId: organiser.id})}
        />
        {club && (
          <ListRow
            leading={<IconTile icon={UsersRound} />}
            title={club.name}
            subtitle={t('detail.club')}
            onPress={() => navigation.navigate('Club', {clubId: club.id})}
          />
        )}
      </Column>
    </Section>
  );
};
