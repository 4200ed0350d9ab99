import * as z from 'zod';
import { defineEndpoint } from '../endpoint';

export const getSiteEndpoint = defineEndpoint({
  method: 'GET',
  path: '/site',
  summary: "Read the operator's contact address and the app's store links",
  authentication: 'none',
  response: z.object({
    contactEmail: z.string(),
    appStoreUrl: z.string().optional(),
    playStoreUrl: z.string().optional(),
  }),
});
