import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import type {ScreenProps} from '../../navigation/types';
import {NoticesPane} from './components/NoticesPane';
import {OwnReportsPane} from './components/OwnReportsPane';

const PANES = ['notices', 'reports'] as const;

const StandingScreen = ({route, navigation}: ScreenProps<'Standing'>) => {
  const {t} = useTranslation('moderation');
  const activePane = route.params?.pane === 'reports' ? 'reports' : 'notices';
  return (
    <Screen title={t('standing.title')} layout="fixed">
      <TopTabs
        options={PANES.map(value => ({value, label: t(`standing.${value}`)}))}
        value={activePane}
        onChange={pane => navigation.setParams({pane})}
      />
      {activePane === 'notices' ? <NoticesPane /> : <OwnReportsPane />}
    </Screen>
  );
};

export default StandingScreen;
