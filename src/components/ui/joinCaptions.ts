/** Joins the captions that are present with a middle dot. */
export function joinCaptions(...captions: (string | false | null | undefined)[]): string {
  return captions.filter(Boolean).join(' · ');
}
