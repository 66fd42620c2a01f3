import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useToday } from '../../contexts/today';
import { type FrequentPhrase, listFrequentPhrases } from '../../db/suggestions';
import { toDecimalString } from '../../domain/money';
import { useLedgerQuery } from '../../hooks/useLedger';
import { useSettings } from '../../stores/settings';
import { Chip, ChipRow } from '../ui/Chip';

const FREQUENT_PHRASE_COUNT = 3;
const EXAMPLE_NAMES = ['expense', 'income'] as const;

/** The user's frequent phrases, or examples until there are some, and a sample question. */
export function Suggestions({ onSelect }: { onSelect(phrase: string): void }): ReactNode {
  const { t, decimalSeparator } = useI18n();
  const today = useToday();
  const { accountById, defaultAccountId } = useReferenceData();
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  const { data: frequentPhrases } = useLedgerQuery(['frequentPhrases', today], (session) =>
    listFrequentPhrases(session, today, FREQUENT_PHRASE_COUNT),
  );
  if (!frequentPhrases) return null;

  function formatPhrase({ note, amount, currency }: FrequentPhrase): string {
    if (areAmountsHidden) return note;
    const number = toDecimalString(amount, currency)
      .replace(/\.0+$/, '')
      .replace('.', decimalSeparator);
    const isDefaultCurrency = accountById.get(defaultAccountId ?? '')?.currency === currency;
    return isDefaultCurrency ? `${note} ${number}` : `${note} ${number} ${currency}`;
  }

  const phrases =
    frequentPhrases.length > 0
      ? frequentPhrases.map(formatPhrase)
      : EXAMPLE_NAMES.map((name) => t(`assistant.examples.${name}`));
  const question = t('assistant.examples.question');
  return (
    <ChipRow>
      {phrases.map((phrase) => (
        <Chip key={phrase} label={phrase} onPress={() => onSelect(phrase)} />
      ))}
      <Chip icon={Sparkles} label={question} onPress={() => onSelect(question)} />
    </ChipRow>
  );
}
