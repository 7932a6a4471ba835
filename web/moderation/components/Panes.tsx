import type {FlashListRef} from '@shopify/flash-list';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PagedQuery} from '../../../src/api/paging';
import {Button} from '../../../src/components/buttons/Button';
import {EmptyState} from '../../../src/components/feedback/EmptyState';
import {PagedList} from '../../../src/components/layout/PagedList';
import {Text} from '../../../src/components/Text';
import {useIsWideLayout} from '../../../src/hooks/useIsWideLayout';
import {createStyles, spacing} from '../../../src/theme';
import {useShortcuts} from '../useShortcuts';
import {QueueRow, type QueueRowContent} from './QueueRow';
import {useSelection} from './useSelection';

const LIST_WIDTH = 380;

interface PanesProps<Item> {
  query: PagedQuery<Item>;
  /** Filters above the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
  getRowContent: (item: Item) => QueueRowContent;
  Detail: ComponentType<{item: Item}>;
}

/** A list beside its selected item. A narrow window shows one at a time. */
export const Panes = <Item extends {id: string}>({
  query,
  header,
  emptyState,
  getRowContent,
  Detail,
}: PanesProps<Item>) => {
  const {t} = useTranslation('console');
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const listRef = useRef<FlashListRef<Item>>(null);
  // Open in a wide window, so that narrowing it does not discard a form.
  const [isDetailOpen, setIsDetailOpen] = useState(isWide);
  const {selectedItem, selectedIndex, selectIndex} = useSelection(
    query.data ?? [],
  );
  const isDetailShown = selectedItem && (isWide || isDetailOpen);

  useShortcuts({
    j: () => selectIndex(selectedIndex + 1),
    k: () => selectIndex(selectedIndex - 1),
  });

  useEffect(() => {
    if (selectedIndex >= 0) {
      listRef.current?.scrollToIndex({index: selectedIndex, viewPosition: 0.5});
    }
  }, [selectedIndex]);

  return (
    <View style={styles.panes}>
      {(isWide || !isDetailShown) && (
        <View style={isWide ? styles.sideList : styles.fullList}>
          {header}
          <PagedList
            ref={listRef}
            query={query}
            extraData={selectedItem?.id}
            keyExtractor={item => item.id}
            emptyState={
              emptyState ?? (
                <EmptyState
                  icon={CircleCheck}
                  title={t('emptyTitle')}
                  body={t('emptyBody')}
                />
              )
            }
            renderItem={({item, index}) => (
              <QueueRow
                {...getRowContent(item)}
                isSelected={isWide && item.id === selectedItem?.id}
                onPress={() => {
                  selectIndex(index);
                  setIsDetailOpen(true);
                }}
              />
            )}
          />
        </View>
      )}
      {(isWide || isDetailShown) && (
        <View style={styles.detail}>
          {!isWide && (
            <Button
              variant="link"
              isCompact
              icon={ChevronLeft}
              label={t('backToList')}
              onPress={() => setIsDetailOpen(false)}
              style={styles.backButton}
            />
          )}
          {selectedItem ? (
            <Detail key={selectedItem.id} item={selectedItem} />
          ) : (
            <Text color="textMuted" style={styles.noSelection}>
              {t('noSelection')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  panes: {flex: 1, flexDirection: 'row'},
  fullList: {flex: 1},
  sideList: {
    width: LIST_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  detail: {flex: 1, backgroundColor: colors.canvas},
  noSelection: {margin: 'auto'},
  backButton: {alignSelf: 'flex-start', marginLeft: spacing.md},
}));
