import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import {KinkPicker} from './KinkPicker';

const renderPicker = () => {
  const onChange = jest.fn();
  mockRoute(
    'get',
    '/kinks',
    buildPage([
      {id: 'leather', group: 'gear'},
      {id: 'rope', group: 'practices'},
    ]),
  );
  renderScreen(() => <KinkPicker selectedIds={['rope']} onChange={onChange} />);
  return onChange;
};

test('pressing a kink adds it to the selection', async () => {
  const onChange = renderPicker();

  await userEvent.press(await screen.findByRole('checkbox', {name: 'Leather'}));

  expect(onChange).toHaveBeenCalledWith(['rope', 'leather']);
});

test('searching hides the kinks that do not match', async () => {
  renderPicker();

  await userEvent.type(await screen.findByLabelText('Search'), 'LEA');

  expect(screen.getAllByRole('checkbox')).toEqual([
    screen.getByRole('checkbox', {name: 'Leather'}),
  ]);
});
