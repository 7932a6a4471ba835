import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {FormScrollView} from './FormScrollView';

const shrinkWithFieldAt = (fieldTop: number) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 300, 50),
  });
  render(<FormScrollView testID="form" />);
  // React Native's ScrollView mock does not assign this ref.
  screen.getByTestId('form').props.innerViewRef.current = {};
  fireEvent(screen.getByTestId('form'), 'layout', {
    nativeEvent: {layout: {height: 400}},
  });
};

test('a field behind the keyboard is scrolled into view', () => {
  shrinkWithFieldAt(600);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 330,
    animated: false,
  });
});

test('a visible field stays in position', () => {
  shrinkWithFieldAt(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
