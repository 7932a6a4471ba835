import {screen} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import LegalScreen from './LegalScreen';

const renderPage = (page: string) => {
  mockRoute('get', '/operator', {
    name: 'Clasp GmbH',
    email: 'help@clasp.example',
    address: 'Berlin',
  });
  renderScreen(LegalScreen, {params: {page}});
};

test('the contact page names the configured operator', async () => {
  renderPage('contact');

  expect(await screen.findByText(/help@clasp.example/)).toBeOnTheScreen();
});

test('the privacy notice credits GeoNames', async () => {
  renderPage('privacy');

  await screen.findByText(/Clasp GmbH/);
  expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
});

test('a link to an unknown page shows the community rules', () => {
  renderPage('unknown');

  expect(screen.getByText('Community rules')).toBeOnTheScreen();
});
