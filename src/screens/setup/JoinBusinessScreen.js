import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../store/useAsyncAction';
import { describeError } from '../../store/errors';
import {
  acceptInvitation,
  fetchReceivedInvitations,
  selectAccount,
  selectSessionNotice,
} from '../../store/session';
import { spacing } from '../../theme';
import { useRequest } from '../forms/useRequest';
import { useAccountMenu } from './useAccountMenu';

function InvitationCard({ invitation: { id, businessName } }) {
  const dispatch = useDispatch();
  const acceptance = useAsyncAction(() => dispatch(acceptInvitation(id)));
  return (
    <Card>
      <Row>
        <Avatar name={businessName} size={48} isBusiness />
        <Column gap={0} isFlexible>
          <Text variant="title">{businessName}</Text>
          <Text variant="caption">
            You’ll share its clients, estimates and prices.
          </Text>
        </Column>
      </Row>
      {acceptance.error && (
        <Notice tone="danger" message={describeError(acceptance.error)} />
      )}
      <Button
        title="Join"
        aria-label={`Join ${businessName}`}
        isLoading={acceptance.isPending}
        onPress={acceptance.run}
      />
    </Card>
  );
}

/** The first screen of a user without a business. It skips itself when nobody has invited them. */
export function JoinBusinessScreen({ navigation }) {
  const { email } = useSelector(selectAccount);
  const sessionNotice = useSelector(selectSessionNotice);
  const {
    data: invitations,
    error,
    reload,
  } = useRequest(fetchReceivedInvitations);
  const accountMenu = useAccountMenu();
  const [isFirstScreen] = useState(() => !navigation.canGoBack());
  const isSkipped =
    isFirstScreen && invitations?.length === 0 && !sessionNotice;

  useEffect(() => {
    if (isSkipped) {
      navigation.replace('BusinessSetup');
    }
  }, [isSkipped, navigation]);

  function renderContent() {
    if (error) {
      return (
        <ErrorState
          title="Couldn’t check for invitations"
          message={describeError(error)}
          onRetry={reload}
        />
      );
    }
    if (!invitations || isSkipped) {
      return <SkeletonRows rowCount={2} />;
    }
    if (invitations.length === 0) {
      return (
        <EmptyState
          icon="account-group-outline"
          title="No invitations yet"
          message={`Ask the owner to invite ${email} from Settings, under Team.`}
          action={{ label: 'Check again', onPress: reload }}
        />
      );
    }
    return (
      <>
        <Column gap={spacing.xs}>
          <Text role="heading" variant="metric">
            You’re invited
          </Text>
          <Text color="textMuted">
            Join a team, or set up a business of your own.
          </Text>
        </Column>
        {invitations.map(invitation => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={isFirstScreen ? 'Welcome' : 'Join a team'}
      leading={isFirstScreen ? 'none' : 'back'}
      action={accountMenu.action}
      footer={
        invitations &&
        !isSkipped && (
          <Button
            title="Set up my own business"
            variant="outline"
            onPress={() =>
              navigation.navigate('BusinessSetup', undefined, { pop: true })
            }
          />
        )
      }
    >
      {sessionNotice ? (
        <Notice
          tone="warning"
          message={describeError({ code: sessionNotice })}
        />
      ) : null}
      {renderContent()}
      {accountMenu.sheets}
    </Screen>
  );
}
