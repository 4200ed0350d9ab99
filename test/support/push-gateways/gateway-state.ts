/** What a test reads from a loopback gateway, and how it changes the gateway's answers. */
export function createGatewayState() {
  return {
    /** The requests that met the contract, as `{ token, payload }`. */
    pushes: [],
    /** By token, the error that replaces a success. */
    errors: new Map(),
    /** While true, requests are counted and never answered. */
    isStalled: false,
    stalledCount: 0,
    listPayloads(token) {
      return this.pushes.filter((push) => push.token === token).map((push) => push.payload);
    },
  };
}
