import { useEffect, useState } from 'react';

import { deleteDraft, getDraft, saveDraft } from '../../../stores/drafts';
import { createId } from '../../../utils/ids';

const createDraft = () => ({ id: createId(), text: '', target: null });

/**
 * Keeps the unsent comment on `postId` across restarts. Its `id` makes a retry idempotent, and
 * `target` (`{id, name}`) is the comment that it answers.
 */
export function useCommentDraft(postId) {
  const draftKey = `comment:${postId}`;
  const [draft, setDraft] = useState(() => getDraft(draftKey) ?? createDraft());

  useEffect(() => {
    if (draft.text) saveDraft(draftKey, draft);
    else deleteDraft(draftKey);
  }, [draft, draftKey]);

  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    clearDraft() {
      // The screen may have closed while the comment was being sent.
      deleteDraft(draftKey);
      setDraft(createDraft());
    },
  };
}
