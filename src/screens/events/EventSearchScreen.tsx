import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/inputs/SearchField';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {spacing} from '../../theme';
import {EventRowList} from './components/EventRowList';

const PANES = ['upcoming', 'past'] as const;

const EventSearchScreen = () => {
  const {t} = useTranslation('events');
  const [text, setText] = useState('');
  const [pane, setPane] = useState<(typeof PANES)[number]>('upcoming');
  const query = useDebouncedValue(text.trim());

  return (
    <Screen layout="fixed" title={t('search.title')}>
      <View style={styles.field}>
        <SearchField
          label={t('search.placeholder')}
          value={text}
          onChange={setText}
          autoFocus
        />
      </View>
      <TopTabs
        options={PANES.map(value => ({value, label: t(`panes.${value}`)}))}
        value={pane}
        onChange={setPane}
      />
      <EventRowList
        key={pane}
        filters={{query, isPast: pane === 'past'}}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('search.emptyTitle')}
            body={t('search.emptyBody')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});

export default EventSearchScreen;
