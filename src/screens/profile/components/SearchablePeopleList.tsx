import Search from 'lucide-react-native/icons/search';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PagedQuery} from '../../../api/paging';
import type {UserSummary} from '../../../api/schema';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SearchField} from '../../../components/inputs/SearchField';
import {PagedList} from '../../../components/layout/PagedList';
import {Column, Row} from '../../../components/layout/Stack';
import {UserRow} from '../../../components/people/UserRow';
import {spacing} from '../../../theme';
import {useHasLargeText} from '../../../theme/fontScale';
import {getPublicRankName} from '../ranks';

interface SearchablePeopleListProps {
  query: PagedQuery<UserSummary>;
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** A control below the search field. */
  filter?: ReactNode;
  renderActions?: (user: UserSummary) => ReactNode;
  /** Actions with a text label move below the name when text is large. */
  hasTextActions?: boolean;
  /** Shown while the search field is empty. */
  emptyState: ReactElement;
}

export const SearchablePeopleList = ({
  query,
  searchText,
  onSearchTextChange,
  filter,
  renderActions,
  hasTextActions = false,
  emptyState,
}: SearchablePeopleListProps) => {
  const {t} = useTranslation('profile');
  const hasLargeText = useHasLargeText();

  const renderUser = (user: UserSummary) => {
    const rankName = getPublicRankName(user.verificationRank);
    const actions = renderActions?.(user);
    const isStacked = hasLargeText && hasTextActions;
    return (
      <>
        <UserRow
          user={user}
          subtitle={t(`verification.ranks.${rankName}.title`)}
          trailing={!isStacked && actions}
        />
        {isStacked && (
          <Row gap="sm" style={styles.stackedActions}>
            {actions}
          </Row>
        )}
      </>
    );
  };

  return (
    <>
      <Column gap="md" style={styles.controls}>
        <SearchField
          label={t('connections.search')}
          value={searchText}
          onChange={onSearchTextChange}
        />
        {filter}
      </Column>
      <PagedList
        query={query}
        keyExtractor={user => user.id}
        renderItem={({item}) => renderUser(item)}
        emptyState={
          searchText.trim() ? (
            <EmptyState
              icon={Search}
              title={t('connections.noMatches.title')}
              body={t('connections.noMatches.body')}
            />
          ) : (
            emptyState
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  stackedActions: {
    paddingLeft: 76,
    paddingRight: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
