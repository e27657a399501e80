import { runInWorkspace } from '../../src/store/thunkHelpers';

async function readPulledTexts(phone) {
  const rows = await phone.dispatch(
    runInWorkspace(({ replica }) =>
      replica.database.query('SELECT json FROM records'),
    ),
  );
  return new Set(rows.flatMap(({ json }) => Object.values(JSON.parse(json))));
}

/**
 * Gives each edit a unique text, and tracks what became of it. An edit is lost unless the server
 * still holds it, a user was shown it in a warning, or a user knowingly replaced or deleted it.
 */
export class EditLog {
  edits = [];
  textCount = 0;
  settledTexts = new Set();
  /** The texts that the server reported as overwritten. A phone hides those of a deleted record. */
  overwrittenTexts = new Set();
  /** Each `{id, pulledTexts}`. */
  deletions = [];

  createText() {
    return `text-${++this.textCount}`;
  }

  /** @param {{id: string, ancestorIds: string[], text: string, replacedText?: string}} edit */
  recordEdit(phone, edit) {
    this.edits.push({ ...edit, phone });
    this.settledTexts.add(edit.replacedText);
  }

  /** A user's deletion settles their own edits within the record, and may erase those they pulled. */
  async recordDeletion(phone, id) {
    this.deletions.push({ id, pulledTexts: await readPulledTexts(phone) });
    this.edits
      .filter(edit => edit.phone === phone)
      .filter(edit => edit.id === id || edit.ancestorIds.includes(id))
      .forEach(edit => this.settledTexts.add(edit.text));
  }

  recordPush = results =>
    results
      .flatMap(({ overwrittenFields }) => overwrittenFields)
      .forEach(({ previousValue }) => this.overwrittenTexts.add(previousValue));

  recordWarnings({ failures, overwrites }) {
    const failedValues = failures
      .flatMap(({ changes }) => changes)
      .flatMap(({ fields }) => Object.values(fields));
    const overwrittenValues = overwrites.map(item => item.previousValue);
    [...failedValues, ...overwrittenValues].forEach(value =>
      this.settledTexts.add(value),
    );
  }

  /** @param {object[]} serverRecords */
  listLostEdits(serverRecords) {
    const serverValues = new Set(serverRecords.flatMap(Object.values));
    const serverIds = new Set(serverRecords.map(({ id }) => id));
    const isDeletedKnowingly = ({ id, ancestorIds, text }) =>
      !serverIds.has(id) &&
      this.deletions.some(
        deletion =>
          [id, ...ancestorIds].includes(deletion.id) &&
          (deletion.pulledTexts.has(text) || this.overwrittenTexts.has(text)),
      );
    return this.edits
      .filter(
        edit =>
          !serverValues.has(edit.text) &&
          !this.settledTexts.has(edit.text) &&
          !isDeletedKnowingly(edit),
      )
      .map(({ phone, ...edit }) => ({ ...edit, phone: phone.name }));
  }
}
