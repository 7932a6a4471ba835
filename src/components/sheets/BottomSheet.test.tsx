import {fireEvent, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createWrapper} from '../../../test/render';
import {BottomSheet} from './BottomSheet';

const renderSheet = () => {
  const onClose = jest.fn();
  render(<BottomSheet isOpen title="Filters" onClose={onClose} />, {
    wrapper: createWrapper(),
  });
  return {onClose, heading: screen.getByRole('heading')};
};

test("the title takes the screen reader's focus", () => {
  const {heading} = renderSheet();

  fireEvent(heading, 'show');

  const [target, eventType] =
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([target.props.children, eventType]).toEqual(['Filters', 'focus']);
});

test("VoiceOver's escape gesture closes the sheet", () => {
  const {heading, onClose} = renderSheet();

  fireEvent(heading, 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
