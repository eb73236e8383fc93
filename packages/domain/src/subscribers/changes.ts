import { derivedId } from '../core/derivedId';
import type { Draft } from '../core/draft';

export function subscribe(draft: Draft, itemId: string, userId: string): void {
  const id = derivedId('subscriber', itemId, userId);

  if (!draft.get('subscriber', id)) draft.insert('subscriber', { id, itemId, userId, createdAt: draft.now });
}
