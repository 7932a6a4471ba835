import {act, render, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {showToast} from './toast';
import {ToastHost} from './ToastHost';

const Hosts = ({isModalOpen}) => (
  <>
    <ToastHost />
    {isModalOpen && <ToastHost />}
  </>
);

const showToastInModal = () => {
  render(<Hosts isModalOpen />);
  act(() => showToast('Photo hidden'));
};

const closeModal = () => screen.rerender(<Hosts isModalOpen={false} />);

test('a toast stays when the modal that shows it closes', () => {
  showToastInModal();

  closeModal();

  expect(screen.getByText('Photo hidden')).toBeOnTheScreen();
});

test('a hidden toast does not return when its modal closes', () => {
  showToastInModal();
  act(() => Toast.hide());

  closeModal();

  expect(screen.queryByText('Photo hidden')).toBeNull();
});
