import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { runInWorkspace } from './thunkHelpers';

const selectIsEstimateLoaded = (state, estimateId) =>
  state.sync.loadedEstimateIds.includes(estimateId);

/** Loads an estimate with its client and every record that belongs to it. */
export const loadEstimate = estimateId =>
  runInWorkspace(({ replica }) => replica.loadEstimate(estimateId));

/**
 * Call in every screen that shows one estimate.
 *
 * @param {string} estimateId
 * @returns {{isLoaded: boolean, error: Error | null, reload: () => void}}
 */
export function useEstimateDetails(estimateId) {
  const dispatch = useDispatch();
  const isLoaded = useSelector(state =>
    selectIsEstimateLoaded(state, estimateId),
  );
  const [error, setError] = useState(null);

  const reload = useCallback(() => {
    setError(null);
    dispatch(loadEstimate(estimateId)).catch(setError);
  }, [dispatch, estimateId]);

  useEffect(() => {
    if (!isLoaded) {
      reload();
    }
  }, [isLoaded, reload]);

  return { isLoaded, error, reload };
}
