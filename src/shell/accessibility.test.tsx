import {
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {DAY_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {insertSampleData} from '@test/fixtures/sampleData';
import {renderApp} from '@test/renderApp';
import {listRoutePaths} from '@test/routes';

const NOW = Date.UTC(2027, 0, 12, 17);
const TIME_ZONE = 'America/New_York';

async function renderWithSampleData(url) {
  const startAt = NOW - 2 * DAY_MS;
  await renderApp({
    url,
    services: createTestServices({now: NOW, timeZone: TIME_ZONE}),
    seed: async transaction => {
      const options = {now: startAt, timeZone: TIME_ZONE, scale: 0.02};
      await insertSampleData(transaction, options);
      await insertFasts(transaction, [createFast({startAt})]);
    },
  });
  await screen.findAllByRole('button');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}

/** Returns the role and label of each native view that takes a press or text. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      (element.type === 'TextInput' ||
        !!element.props.onClick ||
        !!element.props.onPress) &&
      !isHiddenFromAccessibility(element),
  ).map(({type, props}) => ({
    role:
      type === 'TextInput'
        ? 'textbox'
        : (props.role ?? props.accessibilityRole),
    // A screen reader reads the content of a Text.
    label:
      props['aria-label'] ??
      props.accessibilityLabel ??
      (type === 'Text' ? String(props.children) : undefined),
  }));
}

test.each(listRoutePaths())(
  'every control on %s has a role and a label',
  async url => {
    await renderWithSampleData(url);

    const controls = listControls();

    expect(controls).not.toEqual([]);
    expect(controls.filter(({role, label}) => !role || !label)).toEqual([]);
  },
);
