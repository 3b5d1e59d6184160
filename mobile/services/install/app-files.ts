/** A phone has the app's files already. */
export function keepAppFiles(): void {}
