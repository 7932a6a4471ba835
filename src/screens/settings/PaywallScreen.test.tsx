import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../test/render';
import PaywallScreen from './PaywallScreen';

const renderOffer = async (purchasePlan = jest.fn()) => {
  const billing = {
    getProducts: async () => [
      {plan: 'yearly', price: 59.99, currencyCode: 'EUR'},
      {plan: 'monthly', price: 7.99, currencyCode: 'EUR'},
    ],
    purchasePlan,
    restorePurchases: async () => {},
  };
  renderScreen(PaywallScreen, {providers: {billing}});
  await screen.findByText('€59.99');
};

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

test('the chosen plan is purchased', async () => {
  const purchasePlan = jest.fn(async () => 'pending');
  await renderOffer(purchasePlan);

  await userEvent.press(screen.getByRole('radio', {name: /Monthly/}));
  await pressButton('Continue');

  expect(purchasePlan).toHaveBeenCalledWith('monthly');
});

test.each([
  ['pending', async () => 'pending', /payment is pending/],
  ['cancelled', async () => 'cancelled', /Purchase cancelled/],
  ['failed', () => Promise.reject(new Error('store')), /didn't go through/],
])('a %s purchase is explained', async (_, purchasePlan, expectedText) => {
  await renderOffer(purchasePlan);

  await pressButton('Continue');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a restore without purchases says so', async () => {
  await renderOffer();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active membership/)).toBeVisible();
});

test('without a store, purchases are unavailable', () => {
  renderScreen(PaywallScreen);

  expect(screen.getByText(/Purchases aren't available here/)).toBeVisible();
});

test('a member sees when the membership ends', () => {
  renderScreen(PaywallScreen, {
    me: {isMember: true, memberUntil: '2030-05-20T12:00:00Z'},
  });

  expect(screen.getByText(/Active until 20 May 2030/)).toBeVisible();
});
