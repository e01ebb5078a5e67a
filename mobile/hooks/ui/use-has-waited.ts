import { useEffect, useState } from 'react';

/** Turns true `ms` after the first render, and starts over whenever `subject` changes. */
export function useHasWaited(ms: number, subject: string): boolean {
  const [waitedFor, setWaitedFor] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setWaitedFor(subject), ms);
    return () => clearTimeout(timer);
  }, [ms, subject]);
  return waitedFor === subject;
}
