import {useState} from 'react';

/**
 * Keeps one of `items` selected. When it leaves the list, the selection moves
 * to the item that took its index.
 */
export const useSelection = <Item extends {id: string}>(items: Item[]) => {
  const [selection, setSelection] = useState({id: '', index: 0});
  const foundIndex = items.findIndex(({id}) => id === selection.id);
  const selectedIndex =
    foundIndex >= 0 ? foundIndex : Math.min(selection.index, items.length - 1);
  const selectedItem = items[selectedIndex];

  const selectIndex = (index: number) => {
    const item = items[index];
    if (item) {
      setSelection({id: item.id, index});
    }
  };

  // Pinning the id keeps a reload from swapping the item under a decision.
  if (selectedItem?.id !== selection.id || selectedIndex !== selection.index) {
    selectIndex(selectedIndex);
  }
  return {selectedItem, selectedIndex, selectIndex};
};
