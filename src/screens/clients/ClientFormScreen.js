import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { createClient, selectClient, updateClient } from '../../store/clients';
import { useFormDraft } from '../../store/useFormDraft';
import { RestoredDraftNotice } from '../forms/RestoredDraftNotice';
import { SaveButton } from '../forms/SaveButton';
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
  const draft = useFormDraft(`client:${clientId ?? 'new'}`, form);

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
    draft.clearDraft();
    showToast({ message: 'Client saved' });
  });

  return (
    <Screen
      title={clientId ? 'Edit client' : 'New client'}
      footer={<SaveButton title="Save client" form={form} action={save} />}
    >
      {clientId && !client ? (
        <Notice
          tone="warning"
          message="This client was deleted on another phone. Saving adds them again."
        />
      ) : null}
      <RestoredDraftNotice form={form} draft={draft} />
      <ClientFields form={form} />
    </Screen>
  );
}
