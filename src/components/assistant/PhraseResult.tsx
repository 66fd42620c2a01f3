import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Answer } from './Answer';
import { DraftList } from './DraftList';
import { ResultScrollView } from './ResultScrollView';
import { Suggestions } from './Suggestions';
import { MAX_PHRASE_ITEM_COUNT, MAX_PHRASE_LENGTH } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import type { PhraseDrafts } from '../../hooks/useDrafts';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

const REFUSAL_LIMITS = { tooLong: MAX_PHRASE_LENGTH, tooManyItems: MAX_PHRASE_ITEM_COUNT };

/** What the phrase amounts to: drafts, an answer, a refusal, or suggestions while it is empty. */
export function PhraseResult({ phraseDrafts }: { phraseDrafts: PhraseDrafts }): ReactNode {
  const { t } = useI18n();
  const { result, drafts, setPhrase } = phraseDrafts;
  if (drafts.length > 0) return <DraftList {...phraseDrafts} />;
  return (
    <ResultScrollView>
      {result.kind === 'question' && <Answer question={result.question} />}
      {result.kind === 'refused' && (
        <Banner
          icon={TriangleAlert}
          tone="error"
          message={t(`assistant.refused.${result.reason}`, {
            count: REFUSAL_LIMITS[result.reason],
          })}
        />
      )}
      {result.kind === 'drafts' && (
        <>
          <Text role="heading" variant="heading">
            {t('assistant.prompt')}
          </Text>
          <Suggestions onSelect={setPhrase} />
        </>
      )}
    </ResultScrollView>
  );
}
