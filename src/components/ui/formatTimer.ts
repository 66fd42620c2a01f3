/** Returns minutes and seconds, such as `1:05`. */
export function formatTimer(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
