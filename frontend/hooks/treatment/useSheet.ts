import { listDaysToTreat } from '@prumo/core/contracts/treatment/treatment';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { currentSessionId } from '../../services/api/session-keeper';
import { loadSheet, type Filters } from '../../services/treatment/load-sheet';
import { sheetOf, type SheetRows, type SheetState } from '../../services/treatment/sheet';
import { remember, useTreatmentMemory } from '../../stores/treatment-memory';
import { useMember } from '../useMember';

export const useSheet = () => sheetOf(currentSessionId());

export const useSheetState = <Part>(select: (state: SheetState) => Part) =>
  useStore(useSheet(), select);

/** Counted again only when a row changes, and not at every key. */
export function useRowCount(counts: (rows: SheetRows, key: string) => boolean) {
  const rows = useSheetState(
    useShallow(({ order, days, outcomes }) => ({ order, days, outcomes })),
  );
  return useMemo(() => rows.order.filter((key) => counts(rows, key)).length, [rows, counts]);
}

export function useMemoryOwner() {
  const { profile, companyId } = useMember();
  return `${profile.id} ${companyId}`;
}

/** Keeps the sheet filled with the days that match. Its `data` is the rows' keys. */
export function useSheetRows(filters: Filters) {
  const sheet = useSheet();
  const owner = useMemoryOwner();
  const queries = useQueryClient();
  const isFocused = useIsFocused();
  const listKey = JSON.stringify(filters);
  const { error, refetch, dataUpdatedAt } = useQuery({
    queryKey: [listDaysToTreat.path, filters],
    enabled: isFocused,
    gcTime: 0,
    queryFn({ signal }) {
      const place = useTreatmentMemory.getState()[owner]?.place;
      const cursor = place?.listKey === listKey ? place.cursor : undefined;
      return loadSheet(sheet, filters, { signal, place: cursor });
    },
  });

  useEffect(() => {
    if (!isFocused) return;
    const { outcomes } = sheet.getState();
    const stop = sheet.subscribe(({ listKey, cursor }, before) => {
      if (listKey && cursor && cursor !== before.cursor)
        remember(owner, { place: { listKey, cursor } });
    });
    return () => {
      stop();
      // Once on leaving, since the screens behind would otherwise be fetched again at every key.
      if (sheet.getState().outcomes !== outcomes)
        void sheet.inTurn(() => Promise.resolve(void queries.invalidateQueries()));
    };
  }, [isFocused, owner, queries, sheet]);

  const data = useSheetState((state) => (state.listKey === listKey ? state.order : undefined));
  return { data, error, refetch, dataUpdatedAt };
}
