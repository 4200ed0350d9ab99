/** What the fixture functions need, for a server in another process. */
export function createRemoteApp(baseUrl, inboxUrl) {
  return {
    baseUrl,
    async readSignInCode(email) {
      const messages = await (await fetch(inboxUrl)).json();
      return messages
        .find(({ to, subject }) => to === email && /^\d{6}/.test(subject))
        ?.subject.match(/\d{6}/)[0];
    },
  };
}
