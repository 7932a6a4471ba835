import {screen, userEvent} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildMedia} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import VerificationScreen from './VerificationScreen';

const renderStatus = (fields = {}, photos = [buildMedia()]) => {
  mockRoute('get', '/me/verification', {
    rank: 0,
    selfieState: 'not_submitted',
    rejectionReason: null,
    vouchers: [],
    requiredVouchCount: 3,
    ...fields,
  });
  return renderScreen(VerificationScreen, {me: {photos}});
};

test('a member without a photo is led to the profile form', async () => {
  const {onNavigate} = renderStatus({}, []);

  await userEvent.press(
    await screen.findByRole('button', {name: 'Add a photo'}),
  );

  expect(onNavigate).toHaveBeenCalledWith({name: 'EditProfile'});
});

test('a pending selfie offers no second attempt', async () => {
  renderStatus({selfieState: 'pending'});

  await screen.findByText('Your selfie is being reviewed');

  expect(screen.queryByText('Verify with a selfie')).toBeNull();
});

test('a rejection shows its reason', async () => {
  renderStatus({selfieState: 'rejected', rejectionReason: 'wrong_pose'});

  expect(await screen.findByText(/didn't show the pose/)).toBeVisible();
});
