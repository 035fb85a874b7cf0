import type { EpochMs, Id } from '@fob/domain';
import type { UserAccess } from '@fob/protocol';
import { api } from '../../kit';

const pathOf = (userId: Id, part: string): string => `/users/${encodeURIComponent(userId)}/${part}`;

export function readAccess(userId: Id): Promise<UserAccess> {
  return api.get(pathOf(userId, 'access'));
}

export function setPassword(userId: Id, password: string): Promise<void> {
  return api.write('PUT', pathOf(userId, 'password'), { password });
}

export function makePasswordLink(userId: Id): Promise<{ url: string; expiresAt: EpochMs }> {
  return api.write('POST', pathOf(userId, 'password-link'));
}

export function makeToken(userId: Id, label: string): Promise<{ token: string }> {
  return api.write('POST', pathOf(userId, 'tokens'), { label });
}

export function endSession(sessionId: Id): Promise<void> {
  return api.write('DELETE', `/sessions/${encodeURIComponent(sessionId)}`);
}
