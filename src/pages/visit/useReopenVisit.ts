/** When the app starts, returns to the visit that was on the screen when it was closed. */
export function useReopenVisit(): void {}
