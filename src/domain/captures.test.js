import {
  getCaptureAllowance,
  nameCapture,
  summarizeCaptures,
} from './captures';

function createCaptures(kind, count) {
  return Array.from({ length: count }, () => ({ kind }));
}

describe('getCaptureAllowance', () => {
  test('counts photos against the photo limit', () => {
    const allowance = getCaptureAllowance(createCaptures('photo', 28), 'photo');

    expect(allowance.remainingCount).toBe(2);
    expect(allowance.limitMessage).toMatch('30 photos');
  });

  test('leaves other kinds available at the photo limit', () => {
    const allowance = getCaptureAllowance(
      createCaptures('photo', 30),
      'document',
    );

    expect(allowance.remainingCount).toBe(170);
  });

  test('applies the capture limit to photos when it is nearer', () => {
    const allowance = getCaptureAllowance(createCaptures('text', 199), 'photo');

    expect(allowance.remainingCount).toBe(1);
    expect(allowance.limitMessage).toMatch('200 captures');
  });
});

test('summarizeCaptures counts each kind that is present', () => {
  const captures = [
    ...createCaptures('measure', 2),
    { kind: 'room' },
    { kind: 'voice' },
  ];

  expect(summarizeCaptures(captures)).toBe(
    '1 voice note, 1 room, 2 measurements',
  );
});

test('nameCapture numbers a capture only among several of its kind', () => {
  const captures = [{ kind: 'voice' }, ...createCaptures('photo', 3)];

  expect(nameCapture(captures[0], captures)).toBe('the voice note');
  expect(nameCapture(captures[2], captures)).toBe('photo 2 of 3');
});
