import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCitySuggestions} from '../../api/cities';
import type {CityResponse} from '../../api/schema';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {Notice} from '../feedback/Notice';
import {QueryFallback} from '../feedback/QueryBoundary';
import {RowsSkeleton} from '../feedback/Skeleton';
import {ListRow} from '../layout/ListRow';

interface CitySuggestionsProps {
  query: string;
  onSelect: (city: CityResponse) => void;
  onOpenMap: () => void;
}

export const CitySuggestions = ({
  query,
  onSelect,
  onOpenMap,
}: CitySuggestionsProps) => {
  const {t} = useTranslation('location');
  const suggestions = useCitySuggestions(useDebouncedValue(query, 150));

  if (!suggestions.data) {
    return (
      <QueryFallback
        query={suggestions}
        skeleton={<RowsSkeleton rowCount={3} />}
      />
    );
  }
  if (suggestions.data.length === 0) {
    return (
      <Notice
        body={t('noCityFound')}
        action={{label: t('chooseOnMap'), onPress: onOpenMap}}
      />
    );
  }
  return (
    <View>
      {suggestions.data.map(city => (
        <ListRow
          key={city.id}
          icon={MapPin}
          title={city.name}
          subtitle={city.countryName}
          trailing={null}
          onPress={() => onSelect(city)}
        />
      ))}
    </View>
  );
};
