let openDialogCount = 0;

/** On Android, the file picker and the share sheet send the app to the background. */
export function isFileDialogOpen(): boolean {
  return openDialogCount > 0;
}

/** Counts a system dialog as open until its result settles. */
export function trackFileDialog<Result>(result: Promise<Result>): Promise<Result> {
  openDialogCount++;
  return result.finally(() => openDialogCount--);
}
