import fc from 'fast-check';
import { EVERY_DAY } from '../schedule';

const pad = (value: number) => String(value).padStart(2, '0');

const time = fc
  .tuple(fc.nat(23), fc.constantFrom(0, 1, 30, 59))
  .map(([hour, minute]) => `${pad(hour)}:${pad(minute)}`);

export const anySchedule = fc.record({
  ranges: fc.array(
    fc.record({ days: fc.subarray(EVERY_DAY), start: time, end: time }),
    { maxLength: 3 }
  ),
});
