import {screen} from '@testing-library/react-native';

import {LearnScreen} from '@/features/learn/LearnScreen';
import {pressControl, renderApp} from '@test/renderApp';

jest.mock('@/features/learn/LearnScreen', () => ({LearnScreen: jest.fn()}));

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(LearnScreen).mockImplementation(() => {
    throw new Error('render failed');
  });
});

async function crashAfterLaunch() {
  await renderApp();
  await pressControl(/^Learn/);
}

test('a screen that throws is replaced by an explanation', async () => {
  await crashAfterLaunch();

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test('"Go to Home" leaves a screen that keeps throwing', async () => {
  await crashAfterLaunch();

  await pressControl('Go to Home');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('"Go to Home" leaves a throwing screen that a link opened', async () => {
  await renderApp({url: '/learn'});

  await pressControl('Go to Home');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});
