import {
  act,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {mockRoute} from '../../../../test/api';
import {buildUserSummary} from '../../../../test/fixtures';
import {createWrapper} from '../../../../test/render';
import {useConfirmBlock} from './useConfirmBlock';

const answerConfirmation = async (buttonName: string) => {
  const {result} = renderHook(useConfirmBlock, {wrapper: createWrapper()});
  let outcome;
  act(() => {
    outcome = result.current(buildUserSummary());
  });
  await userEvent.press(await screen.findByRole('button', {name: buttonName}));
  return act(() => outcome);
};

test('confirming blocks the member', async () => {
  const requests = mockRoute('put', '/users/amara/block');

  expect(await answerConfirmation('Block')).toBe(true);
  expect(requests).toHaveLength(1);
});

test('cancelling sends nothing', async () => {
  const requests = mockRoute('put', '/users/amara/block');

  expect(await answerConfirmation('Cancel')).toBe(false);
  expect(requests).toHaveLength(0);
});

test('a refused block resolves to false', async () => {
  mockRoute('put', '/users/amara/block', {code: 'not_found'}, {status: 404});

  expect(await answerConfirmation('Block')).toBe(false);
});
