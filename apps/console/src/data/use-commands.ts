import type { Id } from '@fob/domain';
import type { CommandsResponse, ConsoleCommand } from '@fob/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { v7 as newId } from 'uuid';
import { api } from './api';
import { ApiError } from './api-error';

export { newId };

type WithoutId<C> = C extends unknown ? Omit<C, 'id'> : never;

/** A command before it has its id. */
export type Draft = WithoutId<ConsoleCommand>;

export type SendCommands = (drafts: Draft | Draft[]) => Promise<ConsoleCommand[]>;

/**
 * Sends commands, all or none, and then refreshes what is on screen. A form keeps the same ids
 * until the server has ruled on them, so a double click or a retry after a lost reply acts once.
 */
export function useCommands(): SendCommands {
  const queryClient = useQueryClient();
  const ids = useRef<Id[]>([]);
  return useCallback(
    async (drafts) => {
      const commands = [drafts]
        .flat()
        .map((draft, index) => ({ ...draft, id: (ids.current[index] ??= newId()) }));
      if (commands.length === 0) return commands;
      try {
        await api.write<CommandsResponse>('POST', '/api/commands', { commands });
      } catch (error) {
        if (error instanceof ApiError && error.problem.status === 422) ids.current = [];
        throw error;
      }
      ids.current = [];
      void queryClient.invalidateQueries();
      return commands;
    },
    [queryClient],
  );
}
