/** Takes each new release at a moment when `isFree` says so. A tablet's app is updated from outside. */
export const takeReleases: (isFree: () => boolean) => () => void = () => () => {};
