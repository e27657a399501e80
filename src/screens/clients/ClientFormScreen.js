import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { createClient, selectClient, updateClient } from '../../store/clients';
import { describeError } from '../../store/errors';
import { useFormDraft } from '../../store/useFormDraft';
import {
  ClientFields,
  getClientFormValues,
  parseClientFormValues,
} from './ClientFields';

/** Edits the client of the `clientId` param, or creates one without it. */
export function ClientFormScreen({ navigation, route }) {
  const clientId = route.params?.clientId;
  const dispatch = useDispatch();
  const client = useSelector(state => selectClient(state, clientId));
  const [original] = useState(client);
  const form = useForm({ defaultValues: getClientFormValues(original) });
  const { isRestored, clearDraft } = useFormDraft(
    `client:${clientId ?? 'new'}`,
    form,
  );
  const [isDraftDiscarded, setIsDraftDiscarded] = useState(false);

  // A client that a teammate deleted meanwhile is saved as a new one, so the typing is not lost.
  const save = useAsyncAction(async values => {
    const fields = parseClientFormValues(values);
    if (client) {
      await dispatch(updateClient({ id: clientId, fields, original }));
      navigation.goBack();
    } else {
      navigation.replace('ClientDetail', {
        clientId: await dispatch(createClient(fields)),
      });
    }
    clearDraft();
    showToast({ message: 'Client saved' });
  });

  function discardDraft() {
    form.reset(getClientFormValues(original));
    clearDraft();
    setIsDraftDiscarded(true);
  }

  return (
    <Screen
      title={clientId ? 'Edit client' : 'New client'}
      footer={
        <>
          <FieldError message={save.error && describeError(save.error)} />
          <Button
            title="Save client"
            isLoading={save.isRunning}
            onPress={form.handleSubmit(save.run)}
          />
        </>
      }
    >
      {clientId && !client ? (
        <Notice
          tone="warning"
          message="This client was deleted on another phone. Saving adds them again."
        />
      ) : null}
      {isRestored && !isDraftDiscarded && (
        <Notice
          icon="history"
          message="We kept what you typed last time."
          action={{ label: 'Discard it', onPress: discardDraft }}
        />
      )}
      <ClientFields form={form} />
    </Screen>
  );
}
