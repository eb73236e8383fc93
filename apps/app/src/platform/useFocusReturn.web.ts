import { useEffect, useState } from 'react';

/** Modal tries this too, but looks for the opener after an `autoFocus` field has taken the focus from it. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);

  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
