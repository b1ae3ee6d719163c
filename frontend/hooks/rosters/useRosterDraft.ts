import * as api from '@prumo/core/contracts/rosters/rosters';
import type { CellEdit, Roster } from '@prumo/core/contracts/rosters/rosters';
import type { SolveMode } from '@prumo/core/rules/rosters/problem';
import { useQueryClient } from '@tanstack/react-query';
import { chunk } from 'es-toolkit/array/chunk';
import { useEffect, useState } from 'react';
import { call } from '../../services/api/client';
import { isFinalRefusal } from '../../services/api/errors';
import { explainError } from '../../services/api/explain-error';
import { createSerialQueue } from '../../services/serial-queue';
import { notify } from '../../stores/notices';
import { useApiMutation, useApiQuery } from '../api/useApi';
import { undoEdits } from './cell-edits';

const PROGRESS_EVERY_MS = 600;

type EditsOf = (roster: Roster) => CellEdit[];

/** Edits go one after another, each from the roster that the one before it left. */
function useEdits(roster: Roster) {
  const queries = useQueryClient();
  const [inTurn] = useState(createSerialQueue);
  const [undoable, setUndoable] = useState<EditsOf[]>([]);
  const params = { teamId: roster.teamId, month: roster.month };
  const queryKey = [api.getRoster.path, { params }];
  const remember = (step: EditsOf) => setUndoable((steps) => [...steps, step]);

  const shown = () => queries.getQueryData<Roster>(queryKey) ?? roster;

  async function send(edits: CellEdit[]) {
    for (const cells of chunk(edits, api.MOST_CELLS_AT_ONCE)) {
      const after = await call(api.editRoster, { params, body: { cells } });
      await queries.cancelQueries({ queryKey, exact: true });
      queries.setQueryData(queryKey, after);
    }
  }

  async function edit(editsOf: EditsOf) {
    const before = shown();
    const edits = editsOf(before);
    await send(edits).catch((error: unknown) => {
      // It may have arrived, and then Undo must not skip to the step before it.
      if (!isFinalRefusal(error)) remember((now) => undoEdits(before, now, edits));
      throw error;
    });
    const back = undoEdits(before, shown(), edits);
    if (back.length > 0) remember(() => back);
  }

  function fail(error: unknown) {
    notify(explainError(error), 'danger');
    void queries.invalidateQueries({ queryKey });
  }

  function undo(step: EditsOf) {
    setUndoable((steps) => steps.filter((other) => other !== step));
    inTurn(() => send(step(shown()))).catch((error: unknown) => {
      if (!isFinalRefusal(error)) remember(step);
      fail(error);
    });
  }

  const last = undoable.at(-1);
  return {
    params,
    remember,
    undo: last && (() => undo(last)),
    edit: (editsOf: EditsOf) => void inTurn(() => edit(editsOf)).catch(fail),
  };
}

function useProgress({ teamId, month, status }: Roster) {
  const queries = useQueryClient();
  const solving = status === 'solving';
  const { data, dataUpdatedAt } = useApiQuery(
    api.getSolveProgress,
    { params: { teamId, month } },
    { enabled: solving, refetchInterval: PROGRESS_EVERY_MS, gcTime: 0 },
  );
  const hasEnded = solving && data?.progress === null;
  useEffect(() => {
    if (!hasEnded) return;
    void queries.invalidateQueries({ queryKey: [api.getRoster.path] }, { cancelRefetch: false });
  }, [hasEnded, dataUpdatedAt, queries]);
  return data?.progress ?? 0;
}

export function useRosterDraft(roster: Roster) {
  const { params, remember, ...edits } = useEdits(roster);
  const solving = useApiMutation(api.solveRoster);
  // Whatever is pinned by then was painted by someone, and is not the solver's to take back.
  const undoSolve: EditsOf = (solved) =>
    undoEdits(roster, {
      ...solved,
      people: solved.people.map((one) => ({ ...one, days: one.days.filter((day) => !day.pinned) })),
    });
  return {
    ...edits,
    params,
    progress: useProgress(roster),
    busy: solving.isPending || roster.status === 'solving',
    solveFailure: solving.error && explainError(solving.error),
    solve: (mode?: SolveMode) =>
      solving.mutate({ params, body: { mode } }, { onSuccess: () => remember(undoSolve) }),
    edit(editsOf: EditsOf) {
      solving.reset();
      edits.edit(editsOf);
    },
  };
}

export type RosterDraft = ReturnType<typeof useRosterDraft>;
