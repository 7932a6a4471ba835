import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useKinks} from '../../api/kinks';
import type {KinkGroup} from '../../api/schema';
import {useKinkName} from '../../hooks/useKinkName';
import {Chip} from '../buttons/Chip';
import {EmptyState} from '../feedback/EmptyState';
import {QueryFallback} from '../feedback/QueryBoundary';
import {SearchField} from '../inputs/SearchField';
import {ChipGroup} from '../layout/ChipGroup';
import {Section} from '../layout/Section';
import {Column} from '../layout/Stack';

const GROUPS: KinkGroup[] = ['gear', 'practices', 'dynamics', 'scenes'];

const normalizeText = (text: string): string =>
  text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

interface KinkPickerProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export const KinkPicker = ({selectedIds, onChange}: KinkPickerProps) => {
  const {t} = useTranslation('kinks');
  const getKinkName = useKinkName();
  const kinksQuery = useKinks();
  const [query, setQuery] = useState('');

  if (!kinksQuery.data) {
    return <QueryFallback query={kinksQuery} />;
  }
  const matchingKinks = kinksQuery.data.filter(kink =>
    normalizeText(getKinkName(kink.id)).includes(normalizeText(query)),
  );
  const toggleKink = (kinkId: string) =>
    onChange(
      selectedIds.includes(kinkId)
        ? selectedIds.filter(id => id !== kinkId)
        : [...selectedIds, kinkId],
    );

  return (
    <Column gap="lg">
      <SearchField value={query} onChange={setQuery} />
      {GROUPS.map(group => {
        const kinks = matchingKinks.filter(kink => kink.group === group);
        return (
          kinks.length > 0 && (
            <Section key={group} title={t(`groups.${group}`)}>
              <ChipGroup>
                {kinks.map(({id}) => (
                  <Chip
                    key={id}
                    kind="toggle"
                    label={getKinkName(id)}
                    isSelected={selectedIds.includes(id)}
                    onPress={() => toggleKink(id)}
                  />
                ))}
              </ChipGroup>
            </Section>
          )
        );
      })}
      {matchingKinks.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('noMatch.title')}
          body={t('noMatch.body')}
        />
      )}
    </Column>
  );
};
