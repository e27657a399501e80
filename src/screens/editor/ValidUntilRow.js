import { memo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { formatLongDate, getToday } from '../../domain/dates';
import { selectBusiness } from '../../store/business';
import { useDevice } from '../../store/deviceContext';
import { updateEstimate } from '../../store/estimates';
import { showErrorToast } from '../forms/showErrorToast';

/** Shows `validUntil` and opens the phone's date picker. */
export const ValidUntilRow = memo(function ValidUntilRow({
  estimateId,
  validUntil,
}) {
  const dispatch = useDispatch();
  const { DatePicker } = useDevice();
  const today = getToday(useSelector(selectBusiness).timeZone);
  const hasPassed = validUntil < today;
  const [isPicking, setIsPicking] = useState(false);

  function saveDate(date) {
    setIsPicking(false);
    dispatch(
      updateEstimate({ id: estimateId, fields: { validUntil: date } }),
    ).catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        tone={hasPassed ? 'danger' : 'primary'}
        title="Valid until"
        subtitle={formatLongDate(validUntil)}
        onPress={() => setIsPicking(!isPicking)}
      >
        {hasPassed && (
          <FieldError message="This date has passed. Pick a new one before you send." />
        )}
      </ListRow>
      {isPicking && (
        <DatePicker
          accessibilityLabel="Valid-until date"
          value={hasPassed ? today : validUntil}
          minimumDate={today}
          onChange={saveDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
});
