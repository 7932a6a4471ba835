import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Notice} from '../components/feedback/Notice';
import {Field} from '../components/inputs/Field';

const {announceForAccessibility} = AccessibilityInfo;

test("a field's error is announced with its label", () => {
  render(<Field label="Name" error="Too short" />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Name: Too short');
});

test('an error notice is announced', () => {
  render(<Notice tone="danger" body="Not saved" />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

test('an explanation is not announced', () => {
  render(<Notice body="Only friends see this" />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
