import { useSelector } from 'react-redux';
import { selectBusiness } from '../../store/business';
import { selectClient } from '../../store/clients';
import { selectEstimate } from '../../store/estimates';

/** @returns {{business: object, estimate: object, client: object}} All defined inside an EstimateGate. */
export function useEstimateRecords(estimateId) {
  const business = useSelector(selectBusiness);
  const estimate = useSelector(state => selectEstimate(state, estimateId));
  const client = useSelector(state => selectClient(state, estimate?.clientId));
  return { business, estimate, client };
}
