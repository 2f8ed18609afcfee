import {FlashList} from '@shopify/flash-list';
import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ListCell} from './ListCell';

function List({data}) {
  return (
    <FlashList
      data={data}
      CellRendererComponent={ListCell}
      renderItem={({item}) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test.each([[[]], [['first']]])(
  'ignores a layout event of the second cell after data became %j',
  async data => {
    render(<List data={['first', 'second']} />);
    await screen.findByText('second');
    const onLayout = getCellLayoutHandler('second');

    await act(async () => screen.rerender(<List data={data} />));

    expect(() =>
      onLayout({nativeEvent: {layout: {width: 390, height: 80}}}),
    ).not.toThrow();
  },
);
