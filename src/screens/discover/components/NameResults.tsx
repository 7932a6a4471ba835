import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePeople} from '../../../api/discover';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Column} from '../../../components/layout/Stack';
import type {Coordinates} from '../../../services/location';
import {spacing} from '../../../theme';
import {PeopleGrid} from './PeopleGrid';

interface NameResultsProps {
  query: string;
  origin: Coordinates;
}

/** Ignores the filters and the radius, so that a name is found anywhere. */
export const NameResults = ({query, origin: {lat, lng}}: NameResultsProps) => {
  const {t} = useTranslation('discover');
  const people = usePeople({query, lat, lng});
  return (
    <Column isFlexible style={styles.results}>
      <PeopleGrid
        query={people}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('empty.nameTitle')}
            body={t('empty.nameBody')}
          />
        }
      />
    </Column>
  );
};

const styles = StyleSheet.create({results: {paddingTop: spacing.md}});
