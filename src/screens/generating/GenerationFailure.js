import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { nameCapture, summarizeCaptures } from '../../domain/captures';
import { openCapture } from '../capture/cards/CaptureList';
import { describeFailure } from './describeFailure';
import { GenerateButton } from './GenerateButton';
import { StatusHeading } from './StatusHeading';
import { useStartBlank } from './useStartBlank';

/** @param {{title: string, estimateId: string, captures: object[], errorCode: string}} props */
export function GenerationFailure({ title, estimateId, captures, errorCode }) {
  const navigation = useNavigation();
  const startBlankProps = useStartBlank(estimateId);
  const { message, blockingCapture } = describeFailure(errorCode, captures);
  const canRetry = errorCode !== 'assistant_disabled';

  const footer = (
    <>
      {canRetry && (
        <GenerateButton estimateId={estimateId} title="Retry" icon="refresh" />
      )}
      <Button variant={canRetry ? 'text' : 'primary'} {...startBlankProps} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <StatusHeading
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t write your estimate"
        message={message}
      />
      <RowsCard>
        {blockingCapture && (
          <ListRow
            icon="alert-outline"
            tone="warning"
            title={`Open ${nameCapture(blockingCapture, captures)}`}
            onPress={() => openCapture(navigation, blockingCapture)}
          />
        )}
        <ListRow
          icon="check"
          tone="success"
          title="Nothing was lost or changed"
          subtitle={summarizeCaptures(captures)}
        />
      </RowsCard>
    </Screen>
  );
}
