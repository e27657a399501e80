import { useCallback, useLayoutEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { pickChangedFields } from '../sync/fields';

const getFormDrafts = () => (dispatch, getState, services) =>
  services.workspace?.formDrafts ?? services.setupDrafts;

/** Returns the JSON value saved under `key`, synchronously, or undefined. */
export const readFormDraft = key => dispatch =>
  dispatch(getFormDrafts()).get(key);

/** Saves a JSON value across restarts, until sign-out. An undefined `value` removes it. */
export const saveFormDraft = (key, value) => dispatch =>
  dispatch(getFormDrafts()).set(key, value);

/**
 * Keeps the fields of `form` that differ from its default values across Back and a restart.
 *
 * @param {string} key Identifies the form and its record, as in `client:new`.
 * @param {import('react-hook-form').UseFormReturn} form
 * @returns {{isRestored: boolean, clearDraft: () => void}} Call `clearDraft` after saving or
 *   discarding the form.
 */
export function useFormDraft(key, form) {
  const dispatch = useDispatch();
  // A form keeps the storage that it opened with, even when saving it changes the session.
  const [drafts] = useState(() => dispatch(getFormDrafts()));
  const [isRestored, setIsRestored] = useState(() => Boolean(drafts.get(key)));
  const { getValues, reset, subscribe } = form;
  // Hooks that watch fields subscribe in their first layout effect, and miss an earlier `reset`.
  // So a draft is restored in a second commit, which still precedes the first frame.
  const [canRestore, setCanRestore] = useState(!isRestored);

  useLayoutEffect(() => {
    if (!canRestore) {
      setCanRestore(true);
      return undefined;
    }
    const draft = drafts.get(key);
    if (draft) {
      reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    }
    let previousValues = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        if (JSON.stringify(values) === previousValues) {
          return;
        }
        previousValues = JSON.stringify(values);
        const fields = pickChangedFields(
          JSON.parse(previousValues),
          defaultValues ?? {},
        );
        drafts.set(key, Object.keys(fields).length > 0 ? fields : undefined);
      },
    });
  }, [canRestore, drafts, key, getValues, reset, subscribe]);

  const clearDraft = useCallback(() => {
    drafts.set(key, undefined);
    setIsRestored(false);
  }, [drafts, key]);

  return { isRestored, clearDraft };
}
