import {screen, userEvent} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import ChangeEmailScreen from './ChangeEmailScreen';

test('going back from the code returns to the typed address', async () => {
  mockRoute('post', '/me/email/code');
  renderScreen(ChangeEmailScreen);
  await userEvent.paste(
    screen.getByLabelText('New e-mail address'),
    'typo@example.org',
  );
  await userEvent.press(screen.getByText('Send me a code'));
  await screen.findByText('Check your e-mail');

  await userEvent.press(screen.getByLabelText('Back'));

  expect(screen.getByDisplayValue('typo@example.org')).toBeOnTheScreen();
});
