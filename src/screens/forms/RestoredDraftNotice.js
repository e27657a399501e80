import { Notice } from '../../components/Notice';

/**
 * Says that `form` holds text from an earlier visit, and offers to discard it.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {ReturnType<import('../../store/useFormDraft').useFormDraft>} props.draft
 */
export function RestoredDraftNotice({ form, draft }) {
  function discardDraft() {
    form.reset();
    draft.clearDraft();
  }

  if (!draft.isRestored) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="history"
      message="These are your unsaved changes from last time."
      action={{ label: 'Discard them', onPress: discardDraft }}
    />
  );
}
