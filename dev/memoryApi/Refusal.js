/** An error response of the in-memory API. */
export class Refusal extends Error {
  /** @param {number} statusCode @param {string} code @param {Record<string, string>} [fields] */
  constructor(statusCode, code, fields) {
    super(`refused with ${code}`);
    this.statusCode = statusCode;
    this.body = { code, message: this.message, ...(fields && { fields }) };
  }
}

export function refuseIf(condition, statusCode, code) {
  if (condition) {
    throw new Refusal(statusCode, code);
  }
}
