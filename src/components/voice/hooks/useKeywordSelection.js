import { useState } from 'react';

import { applyChange } from '../keywords/selection';

/** An editable selection with unlimited undo. `lastChange` is what `undo` would revert. */
export function useKeywordSelection(initialSelection) {
  const [history, setHistory] = useState([{ selection: initialSelection }]);

  function editSelection(change) {
    setHistory((entries) => {
      const current = entries.at(-1).selection;
      const selection = applyChange(current, change);
      return selection === current ? entries : [...entries, { selection, change }];
    });
  }

  const { selection, change: lastChange } = history.at(-1);
  const undo = () => setHistory((entries) => entries.slice(0, Math.max(entries.length - 1, 1)));
  return { selection, lastChange, edit: editSelection, undo };
}
