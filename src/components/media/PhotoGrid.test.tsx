import {screen, userEvent} from '@testing-library/react-native';
import {buildMedia} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import {PhotoGrid} from './PhotoGrid';

const renderGrid = (length: number) => {
  const items = Array.from({length}, (_, index) =>
    buildMedia({key: `${index}`}),
  );
  renderScreen(() => <PhotoGrid items={items} />);
};

test.each([1, 2, 3, 4, 5])('a grid of %i photos shows each', count => {
  renderGrid(count);

  expect(screen.getAllByRole('button', {name: /^Photo/})).toHaveLength(count);
});

test('photos beyond the fifth are counted on the last tile', () => {
  renderGrid(10);

  expect(screen.getByText('+5', {includeHiddenElements: true})).toBeTruthy();
});

test('the viewer opens on the pressed photo and pages past the grid', async () => {
  renderGrid(10);

  await userEvent.press(screen.getByRole('button', {name: 'Photo 5 of 10'}));
  await userEvent.press(screen.getByRole('button', {name: 'Next'}));

  expect(screen.getByRole('heading', {name: '6 of 10'})).toBeTruthy();
});
