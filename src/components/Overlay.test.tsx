import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {TextInput} from 'react-native';

import {fillField, pressControl, renderApp} from '@test/renderApp';

import {Button} from './Button';
import {Overlay} from './Overlay';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextInput aria-label="Note" value={note} onChangeText={setNote} />;
}

function NoteSteps() {
  const [step, setStep] = useState(1);
  return (
    <Overlay key={step} role="dialog" label="Step" onRequestClose={jest.fn()}>
      <NoteField />
      <Button label="Next" onPress={() => setStep(step + 1)} />
    </Overlay>
  );
}

test('an overlay does not inherit the state of the one that it replaces', async () => {
  await renderApp({accessory: <NoteSteps />});
  await fillField('Note', 'first step');

  await pressControl('Next');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
