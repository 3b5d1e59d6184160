import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { z } from 'zod';
import {
  AppFrame,
  ask,
  Button,
  ErrorBoundary,
  FormSelect,
  FormText,
  Sheet,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '.';

const show = (content) => render(<AppFrame>{content}</AppFrame>);
const press = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));

test('a question resolves to the choice, or to nothing when cancelled', async () => {
  show(null);
  const question = { title: 'Why pause?', choices: [{ value: 'break', label: 'Break' }] };
  const answers = [];
  for (const button of ['Break', 'Cancel']) {
    act(() => void ask(question).then((answer) => answers.push(answer)));
    await press(button);
  }
  expect(answers).toEqual(['break', undefined]);
  expect(screen.queryByText('Why pause?')).not.toBeOnTheScreen();
});

test('a toast runs its action and leaves', async () => {
  show(null);
  const onPress = jest.fn();
  act(() => toast('Line removed', { action: { label: 'Undo', onPress } }));
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Line removed')).not.toBeOnTheScreen();
});

test('a sheet with typed text asks before it closes', async () => {
  function Note() {
    const [open, setOpen] = useState(true);
    const [note, setNote] = useState('');
    return (
      <Sheet open={open} title="Add a note" dirty={note !== ''} onClose={() => setOpen(false)}>
        <TextField label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    );
  }
  show(<Note />);
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Worn');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Worn')).toBeTruthy();
  await press('Close');
  await press('Discard');
  expect(screen.queryByText('Add a note')).not.toBeOnTheScreen();
});

test('a form shows its errors beside the fields, then submits parsed values', async () => {
  const save = jest.fn();
  const schema = z.object({ name: z.string().trim().min(1, 'Enter a name'), bay: z.string() });
  const bays = Array.from({ length: 30 }, (_, index) => ({ value: `${index}`, label: `Bay ${index}` }));
  function Form() {
    const { control, handleSubmit } = useSchemaForm(schema, { name: '', bay: '0' });
    return (
      <>
        <FormText control={control} name="name" label="Name" />
        <FormSelect control={control} name="bay" label="Bay" options={bays} />
        <Button label="Save" onPress={handleSubmit((values) => save(values))} />
      </>
    );
  }
  show(<Form />);
  await press('Save');
  expect(await screen.findByText('Enter a name')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Name'), ' Sam ');
  await press('Bay: Bay 0');
  fireEvent.changeText(await screen.findByLabelText('Search'), '27');
  await press('Bay 27', 'radio');
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalledWith({ name: 'Sam', bay: '27' }));
});

test('a crash shows a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('No such job');
    return <Text>Mended</Text>;
  }
  show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  expect(screen.getByText('No such job')).toBeTruthy();
  broken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeTruthy();
  logged.mockRestore();
});
