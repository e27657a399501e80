import { useDispatch } from 'react-redux';
import { createEstimate } from '../../../store/estimates';
import { JobForm } from './JobForm';

/** Route params: `{clientId?}`. */
export function NewEstimateScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const clientId = route.params?.clientId;

  async function startEstimate(fields) {
    const estimateId = await dispatch(createEstimate(fields));
    navigation.replace('Capture', { estimateId });
  }

  return (
    <JobForm
      screenTitle="New estimate"
      submitLabel="Continue"
      draftKey={`newEstimate:${clientId ?? 'any'}`}
      initialFields={{ clientId }}
      onSubmit={startEstimate}
    />
  );
}
