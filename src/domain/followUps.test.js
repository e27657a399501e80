import {
  createFollowUpMessage,
  createReminder,
  describeFollowUp,
  getSnoozeTimestamp,
  isFollowUpDue,
} from './followUps';

const TIME_ZONE = 'America/Los_Angeles';
const client = { name: 'Dana Whitfield' };
const estimate = {
  id: 'estimate-1',
  title: 'Kitchen floor',
  total: 2376,
  status: 'sent',
  sentAt: '2027-03-07T20:00:00Z',
  validUntil: '2027-03-31',
  nextFollowUpAt: '2027-03-10T20:00:00Z',
  proposalUrl: 'https://example.com/p/token',
};

test.each([
  ['overdue', '2027-03-01T20:00:00Z', true],
  ['at 23:59 local time', '2027-03-11T07:59:00Z', true],
  ['at 00:01 the next local day', '2027-03-11T08:01:00Z', false],
  ['cleared', null, false],
])(
  'isFollowUpDue for a follow-up that is %s',
  (_, nextFollowUpAt, expected) => {
    expect(isFollowUpDue({ nextFollowUpAt }, '2027-03-10', TIME_ZONE)).toBe(
      expected,
    );
  },
);

test.each([
  [{}, 'not opened in 3 days'],
  [{ sentAt: '2027-03-10T20:00:00Z' }, 'sent today'],
  [{ status: 'viewed', viewedAt: '2027-03-08T20:00:00Z' }, 'viewed 2 days ago'],
  [{ status: 'viewed', viewedAt: '2027-03-10T02:00:00Z' }, 'viewed yesterday'],
])('describeFollowUp with %j is "%s"', (fields, expected) => {
  expect(
    describeFollowUp({ ...estimate, ...fields }, '2027-03-10', TIME_ZONE),
  ).toBe(expected);
});

test('a snooze ends at 9 AM on the phone’s clock', () => {
  const now = new Date(2027, 2, 12, 22, 30);

  expect(getSnoozeTimestamp(3, now)).toBe(
    new Date(2027, 2, 15, 9).toISOString(),
  );
});

test('the message ends with the proposal link', () => {
  const { body } = createFollowUpMessage(
    { estimate, client },
    { name: 'Alder' },
  );

  expect(body).toMatch(
    /^Hi Dana, this is Alder\..* https:\/\/example\.com\/p\/token$/,
  );
});

test('a reminder fires at nextFollowUpAt and names its estimate', () => {
  expect(createReminder({ estimate, client })).toEqual({
    id: 'estimate-1',
    title: 'Follow up with Dana Whitfield',
    body: 'Kitchen floor ($2,376.00) hasn’t been opened yet.',
    timestamp: Date.UTC(2027, 2, 10, 20),
    data: { estimateId: 'estimate-1' },
  });
});
