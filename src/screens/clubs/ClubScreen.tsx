import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useClub} from '../../api/clubs';
import type {ClubDetail} from '../../api/schema';
import {Entrance} from '../../components/feedback/Entrance';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import type {ScreenProps} from '../../navigation/types';
import {CoverFallbackScreen} from '../events/components/CoverFallbackScreen';
import {CoverScrollView} from '../events/components/CoverScrollView';
import {ClubCover} from './components/ClubCover';
import {ClubEvents} from './components/ClubEvents';
import {ClubHeader} from './components/ClubHeader';
import {ClubMemberPreview} from './components/ClubMemberPreview';
import {ClubMenu} from './components/ClubMenu';
import {ClubPosts} from './components/ClubPosts';
import {JoinControls} from './components/JoinControls';

const PANE_NAMES = ['posts', 'events', 'members'] as const;
const PANES = {
  posts: ClubPosts,
  events: ClubEvents,
  members: ClubMemberPreview,
};

const ClubContent = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  // Posts are for members, so a visitor starts with the events.
  const [paneName, setPaneName] = useState<keyof typeof PANES>(
    club.viewerRole ? 'posts' : 'events',
  );
  const Pane = PANES[paneName];
  return (
    <CoverScrollView
      cover={<ClubCover club={club} variant="display" />}
      queryDomains={['clubs', 'posts', 'events']}>
      <ClubHeader club={club} />
      <TopTabs
        options={PANE_NAMES.map(value => ({value, label: t(`panes.${value}`)}))}
        value={paneName}
        onChange={setPaneName}
      />
      <Entrance effect="fade" replayKey={paneName}>
        <Pane club={club} />
      </Entrance>
    </CoverScrollView>
  );
};

const ClubScreen = ({route}: ScreenProps<'Club'>) => {
  const query = useClub(route.params.clubId);
  const club = query.data;
  if (!club) {
    return <CoverFallbackScreen query={query} />;
  }
  const isJoinable = club.state === 'active' && !club.viewerRole;
  return (
    <Screen
      variant="overlay"
      layout="fixed"
      title={club.name}
      actions={<ClubMenu club={club} />}
      footer={isJoinable && <JoinControls club={club} />}>
      <ClubContent key={club.id} club={club} />
    </Screen>
  );
};

export default ClubScreen;
