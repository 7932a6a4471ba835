import {render, screen} from '@testing-library/react-native';
import {createWrapper} from '../../../test/render';
import {SelectField} from './SelectField';
import {TextField} from './TextField';

test("a text input has its error as the screen reader's hint", () => {
  render(<TextField label="Name" hint="Others see it." error="Too short." />);

  expect(screen.getByHintText('Too short.')).toBe(
    screen.getByLabelText('Name'),
  );
});

test('an empty select field without a placeholder is named by its label', () => {
  render(<SelectField label="City" valueText="" />, {wrapper: createWrapper()});

  expect(screen.getByRole('button')).toHaveAccessibleName('City');
});
