import {screen, userEvent} from '@testing-library/react-native';
import {HttpResponse} from 'msw';
import {mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import WelcomeScreen from './WelcomeScreen';

const submitEmail = async email => {
  const result = renderScreen(WelcomeScreen);
  await userEvent.paste(screen.getByLabelText('Your e-mail'), email);
  await userEvent.press(screen.getByRole('button', {name: 'Send me a code'}));
  return result;
};

test('an invalid address is refused beside the field', async () => {
  await submitEmail('sam@');

  expect(
    await screen.findByText('Enter a valid e-mail address.'),
  ).toBeVisible();
});

test('the code limit shows when to ask again', async () => {
  mockRoute(
    'post',
    '/auth/code',
    {code: 'rate_limited'},
    {status: 429, headers: {'Retry-After': '600'}},
  );

  await submitEmail('sam@example.org');

  expect(
    await screen.findByText(/You can ask again in (10:00|9:\d\d)/),
  ).toBeVisible();
});

test('an unreachable server offers a retry', async () => {
  mockRoute('post', '/auth/code', () => HttpResponse.error());

  await submitEmail('sam@example.org');

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});
