import { useEffect, useEffectEvent, useState } from 'react';

import { startBlock } from '../../../domain/sessions/sessionRun';
import { useAppStore } from '../../../hooks/useAppStore';
import type { Session } from '../../../schemas/collections';
import type { SessionRun } from '../../../schemas/sessions';
import { loadSessionRun, saveSessionRun } from '../../../state/sessions/sessionRunActions';

type SessionRunState = {
  /** Null while the stored run loads. */
  readonly run: SessionRun | null;
  readonly changeRun: (run: SessionRun) => void;
  readonly openBlock: (blockIndex: number) => void;
};

/** Resumes the session's run in progress, or else starts its first block. */
export function useSessionRun({ id: sessionId, blocks }: Session): SessionRunState {
  const store = useAppStore();
  const [run, setRun] = useState<SessionRun | null>(null);

  const changeRun = (changedRun: SessionRun): void => {
    setRun(changedRun);
    saveSessionRun(store, changedRun);
  };
  const openBlock = (blockIndex: number): void => {
    const block = blocks[blockIndex];
    if (block) changeRun(startBlock(sessionId, block, store.services.clock.getTime()));
  };

  const resumeRun = useEffectEvent((storedRun: SessionRun | null) => {
    if (blocks.some(({ id }) => id === storedRun?.blockId)) setRun(storedRun);
    else openBlock(0);
  });
  // Also false when a sync removes the block that is running.
  const hasBlock = blocks.some(({ id }) => id === run?.blockId);
  useEffect(() => {
    if (!hasBlock) void loadSessionRun(store, sessionId).then((storedRun) => resumeRun(storedRun));
  }, [store, sessionId, hasBlock]);

  return { run, changeRun, openBlock };
}
