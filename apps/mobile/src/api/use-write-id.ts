import { useRef } from 'react';
import { randomUUID } from '../device/random';

/**
 * The id for a write. Sending the same content again uses the same id, so a write whose reply was
 * lost is not carried out twice. Call `done` once it has been acknowledged.
 */
export function useWriteId() {
  const last = useRef<{ content: string; id: string }>(null);
  return {
    idFor(values: object) {
      const content = JSON.stringify(values);
      if (last.current?.content !== content) last.current = { content, id: randomUUID() };
      return last.current.id;
    },
    done() {
      last.current = null;
    },
  };
}
