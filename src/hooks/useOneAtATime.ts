import { useRef, useState } from 'react';

/** Ignores a press while the work of the one before is still under way. */
export function useOneAtATime() {
  // State alone would let through a second press that comes before the next render.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }
  return { run, isBusy };
}
