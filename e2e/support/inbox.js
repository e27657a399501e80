import { expect } from '@playwright/test';

/** Reads the development server's inbox. A message is `{to, subject, text}`. */
export function createInbox(request) {
  /** Returns the messages sent to `email`, newest first. */
  async function listMessages(email) {
    const response = await request.get('/dev/inbox.json', {
      params: { to: email },
    });
    await expect(response).toBeOK();
    return response.json();
  }

  /** Waits for a message to `email` whose subject or text matches `pattern`; returns the newest. */
  async function waitForMessage(email, pattern = /./) {
    let message;
    async function findMessage() {
      const messages = await listMessages(email);
      message = messages.find(({ subject, text }) =>
        pattern.test(`${subject}\n${text}`),
      );
      return message;
    }
    await expect
      .poll(findMessage, {
        message: `mail to ${email} matching ${pattern}`,
        intervals: [25, 50, 100],
      })
      .toBeDefined();
    return message;
  }

  /** Runs `requestCode`, then returns the sign-in code that it sent to `email`. */
  async function readCode(email, requestCode) {
    const listCodes = async () =>
      (await listMessages(email))
        .filter(({ subject }) => /sign-in code/i.test(subject))
        .map(({ text }) => text.match(/\b\d{6}\b/)[0]);
    const previousCount = (await listCodes()).length;
    await requestCode();
    await expect
      .poll(listCodes, { intervals: [25, 50, 100] })
      .toHaveLength(previousCount + 1);
    return (await listCodes())[0];
  }

  return { listMessages, waitForMessage, readCode };
}
