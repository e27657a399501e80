import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectEstimate, updateEstimate } from '../../../store/estimates';
import { JobForm } from './JobForm';

/** Route params: `{estimateId}` of a loaded draft. Edits its title and client. */
export function JobDetailsScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const dispatch = useDispatch();
  const store = useStore();
  const [original] = useState(() =>
    selectEstimate(store.getState(), estimateId),
  );

  async function saveDetails(fields) {
    await dispatch(updateEstimate({ id: estimateId, fields, original }));
    navigation.goBack();
  }

  return (
    <JobForm
      screenTitle="Title and client"
      submitLabel="Save"
      draftKey={`jobDetails:${estimateId}`}
      initialFields={original}
      onSubmit={saveDetails}
    />
  );
}
