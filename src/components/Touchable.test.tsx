import {render, screen} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Touchable} from './Touchable';

const SCALED_STYLE = {transform: [{scale: 0.96}]};

function renderPressed({isMotionReduced}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(<Touchable label="Start" testOnly_pressed />);
  return screen.getByRole('button', {name: 'Start'});
}

test('shrinks while pressed', () => {
  expect(renderPressed({isMotionReduced: false})).toHaveStyle(SCALED_STYLE);
});

test('does not shrink while pressed when motion is reduced', () => {
  expect(renderPressed({isMotionReduced: true})).not.toHaveStyle(SCALED_STYLE);
});

test('is dimmed while disabled', () => {
  render(<Touchable label="Save" disabled />);

  expect(screen.getByRole('button')).toHaveStyle({opacity: 0.5});
});

test('is not dimmed while it is disabled because it is busy', () => {
  render(<Touchable label="Save" disabled aria-busy />);

  expect(screen.getByRole('button')).not.toHaveStyle({opacity: 0.5});
});
