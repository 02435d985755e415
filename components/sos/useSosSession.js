import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSosActions } from '../../contexts/SosContext.js';
import { deleteSosSession, saveSosSession } from '../../database/sosRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';

const DISCARD_WINDOW_MS = 5000;

/**
 * The state of one session. `stage` is 'skill', 'question', 'closing' (after Yes or A little) or
 * 'support' (after No). No transition waits for the database, and none depends on its success.
 */
export function useSosSession({ tool: initialTool, isPractice }) {
  const { clock, random } = useServices();
  const { closeSos, setHasSessionEnded } = useSosActions();
  const { mutate: saveRecord, status: saveStatus } = useDatabaseMutation((database, values) =>
    isPractice ? null : saveSosSession(database, values),
  );
  const { mutate: deleteRecord } = useDatabaseMutation(deleteSosSession);
  const [stage, setStage] = useState('skill');
  const [openedAtMs] = useState(() => clock.getMonotonicMs());
  const [initialRecord] = useState(() => ({
    id: random.createId(),
    startTimestamp: clock.getTimestamp(),
    endedAt: null,
    tool: initialTool,
    outcome: 'skipped',
  }));
  const [record, setRecord] = useState(initialRecord);

  // Written at the start, so that a session during which the app is killed is in the history.
  useEffect(() => saveRecord(initialRecord), [saveRecord, initialRecord]);

  function enterStage(nextStage, changes) {
    const nextRecord = { ...record, ...changes };
    setStage(nextStage);
    setHasSessionEnded(nextStage !== 'skill');
    setRecord(nextRecord);
    saveRecord(nextRecord);
  }

  function askOutcome() {
    const endedAt = Math.max(clock.getTimestamp().epochMs, record.startTimestamp.epochMs);
    enterStage('question', { endedAt });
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
    } else if (clock.getMonotonicMs() - openedAtMs < DISCARD_WINDOW_MS) {
      deleteRecord({ id: record.id });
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
    askOutcome,
    requestClose,
    retrySave: () => saveRecord(record),
    selectTool: (tool) => enterStage('skill', { tool }),
    submitOutcome: (outcome) => enterStage(outcome === 'no' ? 'support' : 'closing', { outcome }),
  };
}
