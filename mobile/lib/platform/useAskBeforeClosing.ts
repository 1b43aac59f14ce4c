/** A tablet's app has no reload, and cannot hold up its own closing. */
export const useAskBeforeClosing: (hasUnsavedWork: boolean) => void = () => {};
