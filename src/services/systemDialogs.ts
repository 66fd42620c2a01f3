let openDialogCount = 0;

/** On Android, the file picker, the share sheet and a permission prompt background the app. */
export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}

/** Counts a system dialog as open until its result settles. */
export function trackSystemDialog<Result>(result: Promise<Result>): Promise<Result> {
  openDialogCount++;
  return result.finally(() => openDialogCount--);
}
