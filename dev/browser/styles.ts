const SWITCH = 'div:has(> input[role=switch])';

/** Gives the browser's controls a phone's behavior and proportions. */
export const BROWSER_STYLES = `
  svg { flex-shrink: 0 }
  textarea { field-sizing: content }
  ${SWITCH} { width: 51px !important; height: 31px !important }
  ${SWITCH} > :first-child { height: 100%; border-radius: 16px !important }
  ${SWITCH} > :nth-child(2) {
    inset-inline-start: 0;
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background-color: white !important;
  }
  ${SWITCH}:has(:checked) > :nth-child(2) { transform: translateX(20px) }
  /* A click on the input would also reach the row, and toggle twice. */
  input[role=switch] { pointer-events: none }
`;
