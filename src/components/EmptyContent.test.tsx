import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import Svg from 'react-native-svg';

import {EmptyContent} from './EmptyContent';

jest.mock('./Icon', () => ({Icon: () => null}));

function renderIllustration(fontScale) {
  Dimensions.set({window: {width: 320, height: 640, scale: 2, fontScale}});
  render(<EmptyContent icon="book" title="No entries" message="Write one." />);
  return screen.UNSAFE_queryByType(Svg);
}

test('draws its illustration on a small phone', () => {
  expect(renderIllustration(1)).not.toBeNull();
});

test('leaves out its illustration on a small phone with large text', () => {
  expect(renderIllustration(2)).toBeNull();
});
