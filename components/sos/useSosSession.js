import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSosActions } from '../../contexts/SosContext.js';
import { deleteSosSession, saveSosSession } from '../../database/sosRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';

const DISCARD_WINDOW_MS = 5000;

/**
 * The state of one session. `stage` is 'skill', 'question', 'closing' (after Yes or A little) or
 * 'support' (after No). No transition waits for the database, and none depends on its success.
 */
export function useSosSession({ initialTool, isPractice }) {
  const { clock, random } = useServices();
  const { closeSos, setHasSessionEnded } = useSosActions();
  const { mutate: writeRecord, status: saveStatus } = useDatabaseMutation((database, values) =>
    isPractice ? null : saveSosSession(database, values),
  );
  const { mutate: deleteRecord } = useDatabaseMutation(deleteSosSession);
  const [stage, setStage] = useState('skill');
  const [record, setRecord] = useState({ tool: initialTool, outcome: 'skipped', durationMs: null });
  const [id] = useState(() => random.createId());
  const startRef = useRef(null);

  function saveRecord({ tool, outcome, durationMs }) {
    const startTimestamp = startRef.current.timestamp;
    const endedAt = durationMs === null ? null : startTimestamp.epochMs + durationMs;
    writeRecord({ id, startTimestamp, endedAt, tool, outcome });
  }

  const saveCurrentRecord = useEffectEvent(() => saveRecord(record));
  useEffect(() => {
    startRef.current = { timestamp: clock.getTimestamp(), monotonicMs: clock.getMonotonicMs() };
    // Written at the start, so that a session during which the app is killed is in the history.
    // The timeout moves the write out of the task that shows the guide.
    const timeoutId = setTimeout(() => saveCurrentRecord());
    return () => clearTimeout(timeoutId);
  }, [clock]);

  /** Returns 0 before the session opens, and after the clock is set to before its start. */
  function getDurationMs({ epochMs }) {
    return startRef.current ? Math.max(0, epochMs - startRef.current.timestamp.epochMs) : 0;
  }

  function enterStage(nextStage, changes) {
    const nextRecord = { ...record, ...changes };
    setStage(nextStage);
    setHasSessionEnded(nextStage !== 'skill');
    setRecord(nextRecord);
    saveRecord(nextRecord);
  }

  function askOutcome() {
    enterStage('question', { durationMs: getDurationMs(clock.getTimestamp()) });
  }

  function closeSession() {
    if (saveStatus === 'error') {
      saveRecord(record);
    }
    closeSos();
  }

  function requestClose() {
    if (isPractice || stage !== 'skill') {
      closeSession();
    } else if (clock.getMonotonicMs() - startRef.current.monotonicMs < DISCARD_WINDOW_MS) {
      deleteRecord({ id });
      closeSos();
    } else {
      askOutcome();
    }
  }

  return {
    isPractice,
    stage,
    record,
    saveStatus,
    getDurationMs,
    askOutcome,
    requestClose,
    retrySave: () => saveRecord(record),
    selectTool: (tool) => enterStage('skill', { tool }),
    submitOutcome: (outcome) => enterStage(outcome === 'no' ? 'support' : 'closing', { outcome }),
  };
}
