import { expect, test } from 'vitest';
import { instantSchema } from './fields';

test.each(['2027-03-21T02:00Z', '2027-03-20T20:00-06:00', '2027-03-21T02:00:00.123456Z'])(
  'accepts the instant %s',
  (text) => {
    expect(instantSchema.safeParse(text).success).toBe(true);
  },
);

test.each(['2027-03-21T02:00', '2027-02-30T02:00Z', '2027-03-21'])(
  'refuses the instant %s',
  (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  },
);
