import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildOwnProfile} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import PrivacyScreen from './PrivacyScreen';

const getOption = (groupLabel: string, name: string) =>
  within(screen.getByLabelText(groupLabel)).getByRole('radio', {name});

beforeEach(() => {
  renderScreen(PrivacyScreen, {me: {visibility: {kinks: 'everyone'}}});
});

test('choosing a level sends only that field', async () => {
  const requests = mockRoute('patch', '/me', buildOwnProfile());

  await userEvent.press(getOption('Kinks', 'Friends'));

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({visibility: {kinks: 'friends'}}),
  );
});

test('a level that fails to save reverts', async () => {
  mockRoute('patch', '/me', {code: 'invalid_request'}, {status: 422});

  await userEvent.press(getOption('Kinks', 'Nobody'));

  await screen.findByText(/isn't valid/);
  await waitFor(() => expect(getOption('Kinks', 'Everyone')).toBeChecked());
});

test('the message policy can require verification', async () => {
  const requests = mockRoute('patch', '/me', buildOwnProfile());

  await userEvent.press(
    getOption('Who can message me', 'Photo-verified members'),
  );

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({messagePolicy: 'verified'}),
  );
});
