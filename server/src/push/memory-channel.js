// A PushChannel's send(pushes) gives, for each push, 'sent', 'dead' (drop its token) or 'failed' (try later).

const KEPT_PUSHES = 10_000;

export function memoryChannel() {
  const sent = [];
  return {
    sent,
    async send(pushes) {
      for (const { token, kind, title, body, silent, data } of pushes)
        sent.push({ token, kind, title, body, silent, data });
      sent.splice(0, sent.length - KEPT_PUSHES);
      return pushes.map(() => 'sent');
    },
  };
}
