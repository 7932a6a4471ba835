import {render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {BrowserFontScaleContext} from '../theme/fontScale';
import {ThemedTextInput} from './inputs/ThemedTextInput';
import {Text} from './Text';

const renderInBrowser = (fontScale: number, element: ReactElement) =>
  render(
    <BrowserFontScaleContext value={fontScale}>
      {element}
    </BrowserFontScaleContext>,
  );

test("leaves a phone's font scale to the system", () => {
  // The Jest preset reports a system font scale of 2.
  render(<Text>Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({fontSize: 15});
});

test("applies the browser's font scale to the font size and line height", () => {
  renderInBrowser(2, <Text>Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({fontSize: 30, lineHeight: 42});
});

test("caps the browser's font scale at maxFontSizeMultiplier", () => {
  renderInBrowser(2, <Text maxFontSizeMultiplier={1.2}>Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({fontSize: 18});
});

test("ignores the browser's font scale when allowFontScaling is false", () => {
  renderInBrowser(2, <Text allowFontScaling={false}>Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({fontSize: 15});
});

test("applies the browser's font scale to an input", () => {
  renderInBrowser(1.5, <ThemedTextInput aria-label="Name" />);

  expect(screen.getByLabelText('Name')).toHaveStyle({fontSize: 24});
});
