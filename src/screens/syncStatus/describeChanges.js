// The contractor's words for records, values and failures in the sync sheet.
import { formatLongDate, formatTimestamp } from '../../domain/dates';
import {
  formatEstimateName,
  formatMoney,
  formatNumber,
  formatPercentage,
  UNIT_LABELS,
} from '../../domain/format';
import { formatLength } from '../../domain/lengths';
import { selectBusiness } from '../../store/business';
import { selectClient } from '../../store/clients';
import { describeError } from '../../store/errors';
import { getFieldLabel } from '../../store/fieldLabels';
import { selectPriceItem } from '../../store/priceItems';
import { compareTimestamps } from '../../store/selectorHelpers';

const MAX_VALUE_COUNT = 6;

const KINDS = {
  business: { icon: 'storefront-outline', label: 'Business profile' },
  client: { icon: 'account-outline', label: 'Client' },
  estimate: { icon: 'file-document-outline', label: 'Estimate' },
  lineItem: { icon: 'format-list-bulleted', label: 'Line item' },
  priceItem: { icon: 'tag-outline', label: 'Price list item' },
  roomScan: { icon: 'floor-plan', label: 'Room' },
  room: { icon: 'floor-plan', label: 'Room' },
  text: { icon: 'note-text-outline', label: 'Note' },
  voice: { icon: 'microphone-outline', label: 'Voice note' },
  photo: { icon: 'camera-outline', label: 'Photo' },
  document: { icon: 'line-scan', label: 'Document' },
  measure: { icon: 'ruler', label: 'Measurement' },
  capture: { icon: 'note-text-outline', label: 'Job note' },
};

const VALUE_FORMATTERS = {
  unitPrice: formatMoney,
  discountAmt: formatMoney,
  taxRatePct: formatPercentage,
  qty: formatNumber,
  value: formatNumber,
  lengthFt: formatLength,
  widthFt: formatLength,
  heightFt: formatLength,
  validUntil: formatLongDate,
  unit: unit => UNIT_LABELS[unit],
  position: () => 'Moved',
};

const CONFLICT_MESSAGES = {
  estimateSent:
    'This estimate was sent before your edits arrived, so the client hasn’t seen them.',
  estimateDeleted: 'This estimate was deleted on another phone.',
  clientDeleted:
    'This estimate’s client was deleted on another phone. Saving adds the client back.',
  deleted: 'This was deleted on another phone.',
};

const getKind = (entity, record) => KINDS[record?.kind ?? entity];

const getRecordName = record =>
  record?.name ??
  record?.title ??
  record?.description ??
  record?.label ??
  record?.text;

/** @returns {{icon: string, title: string, subtitle: string}} */
export function describeRecord(entity, record, estimate) {
  const { icon, label } = getKind(entity, record);
  const name = getRecordName(record);
  if (entity === 'estimate') {
    const subtitle = formatEstimateName(record ?? {});
    return { icon, title: name ?? label, subtitle };
  }
  const subtitle = [name && label, estimate?.title].filter(Boolean).join(' · ');
  return { icon, title: name ?? label, subtitle };
}

/** @param {object} state The store's, for the names of referenced records. */
export function formatFieldValue(field, value, state) {
  if (value === null || value === '') {
    return 'None';
  }
  if (typeof value === 'boolean') {
    return value ? 'On' : 'Off';
  }
  switch (field) {
    case 'clientId':
      return selectClient(state, value)?.name ?? 'A deleted client';
    case 'priceItemId':
      return selectPriceItem(state, value)?.name ?? 'A deleted item';
    case 'nextFollowUpAt':
      return formatTimestamp(value, selectBusiness(state).timeZone);
    default:
      return (VALUE_FORMATTERS[field] ?? String)(value);
  }
}

export function describeFailure({ reason, changes }) {
  const [{ error }] = changes;
  if (reason === 'rejected' && error.code === 'estimate_not_draft') {
    return 'These edits arrived after the estimate was sent. Retry adds them to its revised draft.';
  }
  return CONFLICT_MESSAGES[reason] ?? describeError(error);
}

export function describeDiscard({ changes }) {
  if (changes.every(({ operation }) => operation === 'delete')) {
    return 'Nothing will be deleted.';
  }
  return changes.some(({ operation }) => operation !== 'update')
    ? 'What you added will be removed from this phone. This can’t be undone.'
    : 'Your edits will be removed from this phone. This can’t be undone.';
}

function listChangeValues(change, failure, state) {
  const { entity, id, operation, fields, record, error } = change;
  const isOwnRecord = id === failure.recordId;
  const { label } = getKind(entity, record);
  const name = getRecordName(record);
  const describeField = field => ({
    label: [getFieldLabel(field), !isOwnRecord && (name ?? label)]
      .filter(Boolean)
      .join(' · '),
    value: formatFieldValue(field, fields[field], state),
  });
  if (operation === 'update') {
    return Object.keys(fields).map(describeField);
  }
  if (isOwnRecord) {
    return Object.keys(error.fields ?? {})
      .filter(field => field in fields)
      .map(describeField);
  }
  // A room is listed once, under its room scan's name.
  if (operation === 'upload' || record?.kind === 'room') {
    return [];
  }
  const verb = operation === 'create' ? 'Added' : 'Removed';
  return [
    {
      label: name ? `${label} ${verb.toLowerCase()}` : verb,
      value: name ?? label,
    },
  ];
}

/** @returns {{label: string, value: string}[]} What the user entered, up to a few values. */
export function listFailedValues(failure, state) {
  const values = failure.changes.flatMap(change =>
    listChangeValues(change, failure, state),
  );
  const hiddenCount = values.length - MAX_VALUE_COUNT;
  return hiddenCount > 1
    ? [
        ...values.slice(0, MAX_VALUE_COUNT),
        { label: 'And', value: `${hiddenCount} more` },
      ]
    : values;
}

/** Why the files of `captures` cannot be copied, and whether they are lost. */
export function describeUnavailableFiles({ reason }, captures) {
  const isOriginalKept =
    reason === 'estimateSent' || reason === 'clientDeleted';
  if (!isOriginalKept) {
    return 'Not on this phone, and deleted from the server.';
  }
  return captures.some(({ mediaPath }) => mediaPath)
    ? 'The download failed. Try again with a better connection, or open the original estimate later.'
    : 'Not on this phone, and not uploaded.';
}

/** @returns {{label: string, value: string}[]} `captures`, one a line, by what a copy keeps of them. */
export function listUnavailableFiles(captures, state) {
  const { timeZone } = selectBusiness(state);
  const describeCaptures = hasTranscript =>
    captures
      .filter(({ transcript }) => Boolean(transcript) === hasTranscript)
      .sort(compareTimestamps('createdAt'))
      .map(
        ({ kind, createdAt }) =>
          `${KINDS[kind].label} · ${formatTimestamp(createdAt, timeZone)}`,
      )
      .join('\n');
  return [
    { label: 'Left out', value: describeCaptures(false) },
    {
      label: 'Transcript kept as a note, without the audio',
      value: describeCaptures(true),
    },
  ].filter(({ value }) => value);
}
