import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/fakes/platform';
import {renderScreen} from '../../../test/render';
import ConsoleScreen from './ConsoleScreen';

test('a member who is no moderator never loads the console', () => {
  const ModerationConsole = jest.fn();
  renderScreen(ConsoleScreen, {
    platform: {...createFakePlatform(), ModerationConsole},
  });

  expect(screen.getByText('Only moderators can do this.')).toBeOnTheScreen();
  expect(ModerationConsole).not.toHaveBeenCalled();
});

test('a moderator on a phone is sent to the browser', () => {
  renderScreen(ConsoleScreen, {me: {isModerator: true}});

  expect(screen.getByText(/opens in a web browser/)).toBeOnTheScreen();
});
