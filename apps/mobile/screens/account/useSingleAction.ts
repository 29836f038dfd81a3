import { useRef, useState } from 'react';

interface SingleAction<Name> {
  runningAction: Name | null;
  /** Does nothing while `runningAction` is not null. */
  runExclusiveAction(name: Name, action: () => Promise<void>): void;
}

export function useSingleAction<Name extends string>(): SingleAction<Name> {
  const [runningAction, setRunningAction] = useState<Name | null>(null);
  const isRunning = useRef(false);

  function runExclusiveAction(name: Name, action: () => Promise<void>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningAction(name);
    void action().finally(() => {
      isRunning.current = false;
      setRunningAction(null);
    });
  }

  return { runningAction, runExclusiveAction };
}
