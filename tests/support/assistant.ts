import { pressControl, typeText } from './renderApp';

export async function enterPhrase(phrase) {
  await pressControl('Open the assistant');
  await typeText('Phrase', phrase);
}
