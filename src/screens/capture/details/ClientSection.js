import { useController, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { SectionHeading } from '../../../components/SectionHeading';
import { SkeletonRows } from '../../../components/Skeleton';
import { selectClient, selectClients } from '../../../store/clients';
import { selectAreListsLoaded } from '../../../store/syncStatus';
import { ClientFields } from '../../clients/ClientFields';
import { ClientPicker, ClientRow } from './ClientPicker';

/**
 * The job's client: the chosen one, the picker, or the fields of a new one. `clientId` is empty
 * in the submitted values exactly when those fields describe a new client.
 *
 * @param {{form: import('react-hook-form').UseFormReturn}} props
 */
export function ClientSection({ form }) {
  const { control } = form;
  const [clientId, hasChosenNewClient] = useWatch({
    control,
    name: ['clientId', 'isNewClient'],
  });
  const client = useSelector(state => selectClient(state, clientId));
  const areListsLoaded = useSelector(selectAreListsLoaded);
  const hasClients = useSelector(state => selectClients(state).length > 0);
  const isNewClient =
    !clientId && (hasChosenNewClient || (areListsLoaded && !hasClients));
  const { field, fieldState } = useController({
    control,
    name: 'clientId',
    rules: {
      validate: () =>
        isNewClient || Boolean(client) || 'Choose a client, or add a new one.',
    },
  });

  function setClient(newClientId, { isNew = false } = {}) {
    form.setValue('isNewClient', isNew);
    form.setValue(field.name, newClientId);
    form.clearErrors(field.name);
  }

  function pickClient(pickedId) {
    setClient(pickedId);
    if (!form.getValues('title')) {
      form.setFocus('title');
    }
  }

  function startNewClient(name) {
    setClient('', { isNew: true });
    if (name) {
      form.setValue('name', name);
    }
  }

  if (client) {
    const changeButton = (
      <Button
        title="Change"
        aria-label="Change client"
        variant="text"
        onPress={() => setClient('')}
      />
    );
    return (
      <>
        <SectionHeading title="Client" />
        <Card isPadded={false}>
          <ClientRow client={client} actions={changeButton} />
        </Card>
      </>
    );
  }
  if (isNewClient) {
    return (
      <>
        <SectionHeading
          title="New client"
          trailing={
            hasClients && (
              <Button
                title="Choose existing"
                variant="text"
                onPress={() => setClient('')}
              />
            )
          }
        />
        <Card>
          <ClientFields form={form} hasNotes={false} autoFocus />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeading title="Who’s it for?" />
      <FieldError message={fieldState.error?.message} />
      {areListsLoaded ? (
        <ClientPicker onPick={pickClient} onCreate={startNewClient} />
      ) : (
        <SkeletonRows />
      )}
    </>
  );
}
