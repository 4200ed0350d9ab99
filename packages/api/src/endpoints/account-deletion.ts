import { defineEndpoint } from '../endpoint';
import { emptyResponseSchema } from '../schemas/fields';

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Sign the caller out everywhere, and delete their account and personal data',
  authentication: 'required',
  response: emptyResponseSchema,
});
