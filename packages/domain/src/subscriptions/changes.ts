import { derivedId } from '../core/derivedId';
import type { Draft } from '../core/draft';

export function subscribe(draft: Draft, itemId: string, userId: string): void {
  const id = derivedId('subscription', itemId, userId);

  if (!draft.get('subscription', id))
    draft.insert('subscription', { id, itemId, userId, createdAt: draft.now });
}
