import {act, screen} from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import {ScrollView} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {layOutChapter} from '@test/reader';
import {pressControl, renderApp} from '@test/renderApp';

jest.mock('expo-speech', () => ({speak: jest.fn(), stop: jest.fn()}));

// Jest mocks Reanimated, so e2e/flows/reduced-motion.spec.ts covers the animations that it runs.
describe.each([
  {isMotionReduced: false, stackAnimation: 'default'},
  {isMotionReduced: true, stackAnimation: 'none'},
])(
  'with reduced motion $isMotionReduced',
  ({isMotionReduced, stackAnimation}) => {
    const animated = !isMotionReduced;

    beforeEach(() => {
      jest.clearAllMocks();
      jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    });

    test(`a screen opens with the animation "${stackAnimation}"`, async () => {
      await renderApp();

      await pressControl(/^Learn/);

      expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1)).toHaveProp(
        'stackAnimation',
        stackAnimation,
      );
    });

    test(`onboarding turns its page with animated: ${animated}`, async () => {
      await renderApp({isFirstLaunch: true});

      await pressControl('Next');

      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
        expect.objectContaining({animated}),
      );
    });

    test(`the reader follows the spoken verse with animated: ${animated}`, async () => {
      await renderApp({url: '/passage/Ps.117'});
      await layOutChapter();
      await pressControl('Read aloud');
      const [, secondVerseOptions] = jest.mocked(Speech.speak).mock.calls[1];

      await act(async () => secondVerseOptions.onStart());

      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
        expect.objectContaining({animated}),
      );
    });
  },
);
