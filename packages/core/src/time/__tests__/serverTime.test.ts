import { expect, it } from 'vitest';
import { estimateServerTime } from '../serverTime';

const reading = {
  serverTimeMs: Date.parse('2027-01-08T12:00Z'),
  deviceTimeMs: Date.parse('2027-01-08T13:00Z'),
};

it('adds the elapsed device time to the server time', () => {
  expect(estimateServerTime(reading, Date.parse('2027-01-08T13:10Z'))).toEqual(
    new Date('2027-01-08T12:10Z')
  );
});

it('does not go back when the device clock is set back', () => {
  expect(estimateServerTime(reading, Date.parse('2027-01-08T11:00Z'))).toEqual(
    new Date('2027-01-08T14:00Z')
  );
});
