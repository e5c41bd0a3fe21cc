export const pushPlatforms = ['IOS', 'ANDROID', 'WEB'] as const;
export type PushPlatform = (typeof pushPlatforms)[number];

/** Ids only: a push passes through Apple's and Google's servers. */
export type PushPayload =
  | { type: 'message'; threadId: string }
  | { type: 'contract'; contractId: string }
  | { type: 'claimInfoRequested' | 'claimDecided'; claimId: string }
  | { type: 'document'; documentId: string };
