import { useDispatch } from 'react-redux';
import { showErrorToast } from '../forms/showErrorToast';

/** @returns {(thunk: Function) => Promise<void>} Dispatches `thunk`, and shows its failure in a toast. */
export function useDispatchWithToast() {
  const dispatch = useDispatch();
  return thunk => dispatch(thunk).catch(showErrorToast);
}
