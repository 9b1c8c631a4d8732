/** The rejection handler for work whose failure loses nothing, because it is optional or is redone. */
export function ignoreError(): void {}
