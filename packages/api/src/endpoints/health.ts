import * as z from 'zod';
import { defineEndpoint } from '../endpoint';

export const getHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 when the database answers',
  authentication: 'none',
  response: z.object({ status: z.literal('ok') }),
});
