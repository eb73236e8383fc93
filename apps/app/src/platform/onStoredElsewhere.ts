/** Calls back when another tab changes a stored value. A phone has one app. */
export const onStoredElsewhere = (_key: string, _callback: () => void) => () => {};
