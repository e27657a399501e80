import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EMAIL_FIELD_PROPS } from '../../components/fieldProps';
import { FormField } from '../../components/FormField';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { normalizeEmail } from '../../domain/parse';
import { createEmailRules } from '../../domain/validation';
import { describeError } from '../../store/errors';
import { inviteMember } from '../../store/team';
import { useOfflineReason } from '../../store/useOfflineReason';

const EMAIL_RULES = createEmailRules({
  required: 'Enter their e-mail address.',
});

/** @param {{isVisible: boolean, onClose: () => void}} props */
export function InviteSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const offlineReason = useOfflineReason();
  const form = useForm({ defaultValues: { email: '' } });

  const invitation = useAsyncAction(async values => {
    const email = normalizeEmail(values.email);
    await dispatch(inviteMember(email));
    form.reset();
    onClose();
    showToast({ message: `Invitation sent to ${email}` });
  });
  const submit = form.handleSubmit(invitation.run);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Invite someone"
      message="They sign in to Chalkline with this address, then choose to join."
      confirmLabel="Send invitation"
      isLoading={invitation.isPending}
      disabledReason={offlineReason}
      error={invitation.error && describeError(invitation.error)}
      onConfirm={submit}
    >
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        rules={EMAIL_RULES}
        label="Their e-mail"
        autoComplete="off"
        enterKeyHint="send"
        onChangeText={invitation.clearError}
        onSubmitEditing={submit}
      />
    </ConfirmSheet>
  );
}
