import type { SubmissionOf } from '@fob/device';
import { type CommandKind, type CommandOf, describeReason, type Id } from '@fob/domain';
import { useState } from 'react';
import { v7 as newId } from 'uuid';
import { useLocale, useToast } from '../ui';
import { useDevice } from './contexts';

export interface CommandForm<K extends CommandKind> {
  id: Id;
  /** Resolves once the command is on disk. Null when a rule refuses it, which the user is told. */
  submit(payload: SubmissionOf<K>['payload'], clearDraft?: string): Promise<CommandOf<K> | null>;
  /** Makes the next `submit` a new command, for a screen that stays open after saving. */
  renew(): void;
}

/** One action of the user's. Its id is made as the form opens, so a double tap is one command. */
export function useCommand<K extends CommandKind>(kind: K, givenId?: Id): CommandForm<K> {
  const device = useDevice();
  const toast = useToast();
  const { locale } = useLocale();
  const [madeId, setMadeId] = useState(() => newId());
  const id = givenId ?? madeId;

  return {
    id,
    async submit(payload, clearDraft) {
      const result = await device.submit({ id, kind, payload, clearDraft });
      if (result.ok) return result.command;
      toast(describeReason(result.reason, locale), 'owes');
      return null;
    },
    renew: () => setMadeId(newId()),
  };
}
