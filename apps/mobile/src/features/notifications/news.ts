import type { PushPayload } from '@insurance/domain/push';
import type { Routes } from '../../routes';

export interface News {
  about: PushPayload['type'];
  screen: 'Thread' | 'Claim' | 'Contract' | 'Viewer';
  params: Routes['Thread' | 'Viewer'];
}

const targets = {
  message: ['Thread', 'threadId'],
  claimInfoRequested: ['Claim', 'claimId'],
  claimDecided: ['Claim', 'claimId'],
  contract: ['Contract', 'contractId'],
  document: ['Viewer', 'documentId'],
} as const satisfies Record<PushPayload['type'], [News['screen'], string]>;

/** What a push is about and where it leads. A newer server may send kinds that mean nothing here. */
export function newsOf(payload: Record<string, unknown>): News | undefined {
  const about = (Object.keys(targets) as News['about'][]).find((type) => type === payload.type);
  if (!about) return undefined;
  const [screen, idField] = targets[about];
  const id = payload[idField];
  if (typeof id !== 'string') return undefined;
  return { about, screen, params: about === 'document' ? { kind: 'document', id } : { id } };
}
