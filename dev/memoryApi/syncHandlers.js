import { requiresDraft } from '../../src/sync/changes';
import { isEqualValue } from '../../src/sync/fields';
import { Refusal, refuseIf } from './Refusal';

const PARENT_FIELDS = {
  clientId: 'client',
  estimateId: 'estimate',
  captureId: 'capture',
};

function checkParents(records, change, record) {
  Object.entries(PARENT_FIELDS).forEach(([field, entity]) =>
    refuseIf(
      record[field] && !records.get(entity, record[field]),
      404,
      'parent_not_found',
    ),
  );
  const estimateId =
    change.entity === 'estimate' ? change.id : (record.estimateId ?? null);
  refuseIf(
    requiresDraft({ ...change, estimateId }) &&
      records.get('estimate', estimateId).status !== 'draft',
    409,
    'estimate_not_draft',
  );
}

function deleteRecord(records, change, record) {
  const { entity, id, baseFields, baseCursor, baseChangeIds } = change;
  checkParents(records, change, record);
  refuseIf(
    entity === 'estimate' && baseFields.status !== record.status,
    409,
    'estimate_changed',
  );
  refuseIf(
    records.edits.some(
      ({ ids, sequence, changeId }) =>
        ids.includes(id) &&
        sequence > baseCursor &&
        !baseChangeIds.includes(changeId),
    ),
    409,
    'record_changed',
  );
  refuseIf(
    records
      .list('estimate', { clientId: id })
      .some(({ status }) => status !== 'draft'),
    409,
    'client_has_estimates',
  );
  records.remove(entity, id);
}

/** @returns The overwritten fields. */
function applyChange(records, change) {
  const { changeId, entity, id, operation, fields, baseFields } = change;
  const record = records.get(entity, id);
  if (operation === 'create') {
    checkParents(records, change, fields);
    records.create(entity, { ...fields, id }, changeId);
    return [];
  }
  if (operation === 'delete') {
    if (record) {
      deleteRecord(records, change, record);
    }
    return [];
  }
  refuseIf(records.isDeleted(id), 410, 'record_deleted');
  refuseIf(!record, 404, 'not_found');
  checkParents(records, change, { ...record, ...fields });
  records.update(entity, id, fields, changeId);
  return Object.keys(fields)
    .filter(field =>
      [fields, baseFields].every(
        values => !isEqualValue(values[field], record[field]),
      ),
    )
    .map(field => ({ field, previousValue: record[field] }));
}

function pushChange(server, change) {
  const { changeId } = change;
  try {
    if (!server.appliedChanges.has(changeId)) {
      server.checkChange(change);
      server.appliedChanges.set(changeId, applyChange(server.records, change));
    }
    const overwrittenFields = server.appliedChanges.get(changeId);
    return { changeId, statusCode: 200, overwrittenFields };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    const { statusCode, body } = error;
    return { changeId, statusCode, error: body, overwrittenFields: [] };
  }
}

export const syncHandlers = {
  pullChanges({ records }, { query }) {
    const since = Number(query.get('since'));
    refuseIf(since > records.cursor, 409, 'cursor_ahead');
    return records.readPage(since);
  },

  pushChanges: (server, { body }) => ({
    results: body.changes.map(change => pushChange(server, change)),
    cursor: server.records.cursor,
  }),

  getMedia: ({ files }, { id }) => files.get(id) ?? new Blob(['media']),

  uploadMedia({ records, files }, { id, body }) {
    const capture = records.get('capture', id);
    refuseIf(!capture, 404, 'not_found');
    files.set(id, body.file);
    const mediaPath = `captures/${id}`;
    records.update('capture', id, {
      mediaPath,
      uploadState: 'done',
      transcriptStatus: capture.kind === 'voice' ? 'pending' : null,
    });
    return { mediaPath };
  },

  retryTranscription({ records }, { id }) {
    records.update('capture', id, { transcriptStatus: 'pending' });
  },
};
