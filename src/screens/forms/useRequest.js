import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches a thunk on mount and on each `reload`. `data` and `error` are undefined while it runs.
 *
 * @param {() => Function} createThunk must keep its identity between renders
 * @returns {{data?: any, error?: Error, reload: () => void, reportError: (error: Error) => void}}
 */
export function useRequest(createThunk) {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});
  const reportError = useCallback(error => setResult({ error }), []);
  const reload = useCallback(() => {
    setResult({});
    dispatch(createThunk()).then(data => setResult({ data }), reportError);
  }, [createThunk, dispatch, reportError]);
  useEffect(reload, [reload]);
  return { ...result, reload, reportError };
}
