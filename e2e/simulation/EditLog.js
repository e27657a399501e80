/**
 * Gives each edit a unique text, and tracks what became of it. An edit is lost unless the server
 * still holds it, a user was shown it in a warning, or a user knowingly replaced or deleted it.
 */
export class EditLog {
  edits = [];
  textCount = 0;
  appliedTexts = new Set();
  settledTexts = new Set();
  deletedIds = new Set();

  createText() {
    return `text-${++this.textCount}`;
  }

  /** @param {{id: string, ancestorIds: string[], text: string, replacedText?: string}} edit */
  recordEdit(phone, edit) {
    this.edits.push({ ...edit, phone });
    this.settledTexts.add(edit.replacedText);
  }

  /** A user's deletion settles their own edits within the record. */
  recordDeletion(phone, id) {
    this.deletedIds.add(id);
    this.edits
      .filter(edit => edit.phone === phone)
      .filter(edit => edit.id === id || edit.ancestorIds.includes(id))
      .forEach(edit => this.settledTexts.add(edit.text));
  }

  recordPush = (changes, results) =>
    changes
      .filter((change, index) => results[index].statusCode === 200)
      .flatMap(({ fields }) => Object.values(fields))
      .forEach(value => this.appliedTexts.add(value));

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
    // A deletion that reaches the server after an edit is the last write.
    const isDeletedLater = ({ id, ancestorIds, text }) =>
      this.appliedTexts.has(text) &&
      !serverIds.has(id) &&
      [id, ...ancestorIds].some(deletedId => this.deletedIds.has(deletedId));
    return this.edits
      .filter(
        edit =>
          !serverValues.has(edit.text) &&
          !this.settledTexts.has(edit.text) &&
          !isDeletedLater(edit),
      )
      .map(({ phone, ...edit }) => ({ ...edit, phone: phone.name }));
  }
}
