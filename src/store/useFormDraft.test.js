import { act, renderHook } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { Provider } from 'react-redux';
import { startOfflinePhone } from '../../dev/testKit/syncSteps';
import { useFormDraft } from './useFormDraft';

function renderForm({ store }, defaultValues = { name: 'Dana', notes: '' }) {
  const { result, unmount } = renderHook(
    () => {
      const form = useForm({ defaultValues });
      const draft = useFormDraft('client:1', form);
      const watchedNotes = useWatch({ control: form.control, name: 'notes' });
      return { form, watchedNotes, ...draft };
    },
    { wrapper: props => <Provider store={store} {...props} /> },
  );
  return { ...result.current, unmount };
}

async function startWithTypedNotes() {
  const phone = await startOfflinePhone();
  const openForm = renderForm(phone);
  await act(async () => openForm.form.setValue('notes', 'Gate code'));
  return { phone, openForm };
}

test('typed text survives a restart', async () => {
  const { phone, openForm } = await startWithTypedNotes();
  openForm.unmount();

  await phone.restart();

  expect(renderForm(phone).form.getValues('notes')).toBe('Gate code');
});

test('a hook that watches a field receives the restored draft', async () => {
  const { phone, openForm } = await startWithTypedNotes();
  openForm.unmount();

  expect(renderForm(phone).watchedNotes).toBe('Gate code');
});

test('a field that was not edited follows the record', async () => {
  const { phone, openForm } = await startWithTypedNotes();
  openForm.unmount();

  const { form } = renderForm(phone, { name: 'Dana Reyes', notes: '' });

  expect(form.getValues()).toEqual({ name: 'Dana Reyes', notes: 'Gate code' });
});

test('a cleared draft is not restored', async () => {
  const { phone, openForm } = await startWithTypedNotes();

  await act(async () => openForm.clearDraft());
  openForm.unmount();

  expect(renderForm(phone).isRestored).toBe(false);
});
