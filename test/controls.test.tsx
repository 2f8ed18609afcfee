import Slider from '@react-native-community/slider';
import {cleanup, render} from '@testing-library/react-native';
import {Pressable, Switch, Text, TextInput, View} from 'react-native';

import {Overlay} from '@/components/Overlay';

import {listUnlabeledControls} from './controls';
import {pressControl, renderApp} from './renderApp';

const handler = jest.fn();

// The tree must be unmounted before the check that follows every test.
describe('the role and label check', () => {
  afterEach(cleanup);

  test.each([
    [
      'an icon button without a label',
      Pressable,
      {role: 'button', children: <Text aria-hidden>×</Text>},
    ],
    ['a button without a role', Pressable, {'aria-label': 'Start'}],
    ['a link without a role', Text, {onPress: handler, children: 'John 1'}],
    ['a field without a label', TextInput, {}],
    ['a switch without a label', Switch, {onValueChange: handler}],
    ['a slider without a label', Slider, {role: 'slider'}],
    [
      'an adjustable view without a label',
      View,
      {accessibilityRole: 'adjustable', onAccessibilityAction: handler},
    ],
  ])('reports %s', (_description, Control, props) => {
    render(<Control {...props} />);

    expect(listUnlabeledControls()).toHaveLength(1);
  });

  test('ignores a control that is hidden from screen readers', () => {
    render(<Pressable aria-hidden />);

    expect(listUnlabeledControls()).toEqual([]);
  });

  test('fails a press in a dialog that holds an unlabeled control', async () => {
    await renderApp({
      accessory: (
        <Overlay role="dialog" label="Note" onRequestClose={handler}>
          <TextInput />
          <Pressable role="button" aria-label="Save" />
        </Overlay>
      ),
    });

    await expect(pressControl('Save')).rejects.toThrow('textbox');
  });
});
