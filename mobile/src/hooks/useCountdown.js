import { useEffect, useState } from 'react';

/** The seconds left of the wait that a refusal asks for; 0 if it asks for none. */
export function useCountdown(refusal) {
  const [elapsed, setElapsed] = useState({ ms: 0 });

  useEffect(() => {
    if (!refusal?.retryAfterMs) return undefined;
    const started = Date.now();
    const timer = setInterval(() => setElapsed({ refusal, ms: Date.now() - started }), 1000);
    return () => clearInterval(timer);
  }, [refusal]);

  const ms = (refusal?.retryAfterMs ?? 0) - (elapsed.refusal === refusal ? elapsed.ms : 0);
  return Math.max(0, Math.ceil(ms / 1000));
}
