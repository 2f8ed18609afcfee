import {screen} from '@testing-library/react-native';
import {useState} from 'react';

import {fillField, pressControl, renderApp} from '@test/renderApp';

import {Sheet} from './Sheet';
import {TextField} from './TextField';

function NoteSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState('');
  return (
    isOpen && (
      <Sheet
        title="New note"
        hasUnsavedText={note !== ''}
        onClose={() => setIsOpen(false)}>
        <TextField
          label="Note"
          maxLength={3}
          value={note}
          onChangeText={setNote}
        />
      </Sheet>
    )
  );
}

beforeEach(() => renderApp({accessory: <NoteSheet />}));

test('closes without a question when nothing is typed', async () => {
  await pressControl('Close');

  expect(screen.queryByText('New note')).toBeNull();
});

test('keeps typed text when the user declines to discard it', async () => {
  await fillField('Note', 'abc');

  await pressControl('Close');
  await pressControl('Keep writing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('abc');
});

test('hides the screen behind it from screen readers', async () => {
  await screen.findByText('New note');

  expect(screen.queryByRole('tab', {name: 'Home'})).toBeNull();
});

test('a field counts code points against maxLength', async () => {
  await fillField('Note', '🙏🙏🙏🙏');

  expect(
    screen.getByText('That is 1 character over the limit of 3.'),
  ).toBeVisible();
});
