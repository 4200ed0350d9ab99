import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { OFFLINE_STATE } from './support/offline-state';

const PAY_URL = /\/api\/me\/.*balances/;

function describeRefereePay(options) {
  return ({ demo }) => ({ user: demo.users.referee, path: '/pay', ...options });
}

capturePhone(
  'referee-pay',
  'loading',
  describeRefereePay({ beforeOpen: holdRequests(PAY_URL), isLoading: true }),
);
capturePhone('referee-pay', 'error', describeRefereePay({ beforeOpen: failRequests(PAY_URL) }));
capturePhone('referee-pay', 'offline', describeRefereePay(OFFLINE_STATE));
capturePhone('team-statement', 'offline', ({ demo }) => ({
  user: demo.users.captain,
  path: `/teams/${demo.elevenASide.teams[0].id}/statement`,
  ...OFFLINE_STATE,
}));
