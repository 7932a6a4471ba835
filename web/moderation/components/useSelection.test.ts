import {act, renderHook} from '@testing-library/react-native';
import {useSelection} from './useSelection';

const renderWithSecondSelected = () => {
  const hook = renderHook(
    (ids: string[]) => useSelection(ids.map(id => ({id}))),
    {
      initialProps: ['a', 'b', 'c'],
    },
  );
  act(() => hook.result.current.selectIndex(1));
  return hook;
};

test.each([
  ['moves to the next item when its item leaves', ['a', 'c'], 'c'],
  ['moves back when the end of the list leaves', ['a'], 'a'],
  ['stays on its item when another sorts first', ['x', 'a', 'b', 'c'], 'b'],
  ['is empty for an empty list', [], undefined],
])('the selection %s', (_, ids, expectedId) => {
  const {result, rerender} = renderWithSecondSelected();

  rerender(ids);

  expect(result.current.selectedItem?.id).toBe(expectedId);
});
