import {useIsFocused} from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../api/me';
import {useMoments} from '../../api/moments';
import type {Moment} from '../../api/schema';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {radii, ThemeContext, themes} from '../../theme';
import {MomentSlide} from './components/MomentSlide';
import {useMomentSequence} from './hooks/useMomentSequence';

interface MomentViewerProps {
  moments: Moment[];
  userId: string;
}

const MomentViewer = ({moments, userId}: MomentViewerProps) => {
  const goBack = useGoBack();
  const sequence = useMomentSequence(moments, userId, useMe().id === userId);
  const {moment} = sequence;
  const isFinished = moment === undefined;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFinished && isFocused) {
      goBack();
    }
  }, [isFinished, isFocused, goBack]);

  return (
    <ThemeContext value={themes.dark}>
      <Screen variant="none" layout="fixed">
        {moment && (
          <MomentSlide
            key={moment.id}
            moment={moment}
            sequence={sequence}
            onClose={goBack}
          />
        )}
      </Screen>
    </ThemeContext>
  );
};

const MomentsScreen = ({route}: ScreenProps<'Moments'>) => {
  const {userId} = route.params;
  const {t} = useTranslation('feed');
  const query = useMoments();
  // Stays true when the author's last moment is deleted while it is on screen.
  const [hasStarted, setHasStarted] = useState(false);

  if (!hasStarted && query.data?.some(({author}) => author.id === userId)) {
    setHasStarted(true);
  }
  if (hasStarted) {
    return <MomentViewer moments={query.data ?? []} userId={userId} />;
  }
  return (
    <ThemeContext value={themes.dark}>
      <Screen variant="modal">
        <QueryBoundary
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock height={480} radius={radii.card} />
            </Skeleton>
          }>
          {() => (
            <EmptyState
              icon={Timer}
              title={t('moments.goneTitle')}
              body={t('moments.goneBody')}
            />
          )}
        </QueryBoundary>
      </Screen>
    </ThemeContext>
  );
};

export default MomentsScreen;
