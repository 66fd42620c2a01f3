import { type ReactNode, useState } from 'react';

import { RuleRow } from './RuleRow';
import { RuleSheet } from './RuleSheet';
import { useI18n } from '../../contexts/i18n';
import { RULE_STATES, type RuleOverview } from '../../domain/recurrence';
import { Section } from '../ui/Section';

export function RuleList({ overviews }: { overviews: RuleOverview[] }): ReactNode {
  const { t } = useI18n();
  // The selection outlasts isSheetOpen, for the closing animation and the end date's sheet.
  const [selection, setSelection] = useState<RuleOverview | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openRule(overview: RuleOverview): void {
    setSelection(overview);
    setIsSheetOpen(true);
  }

  return (
    <>
      {RULE_STATES.map((state) => {
        const group = overviews.filter((overview) => overview.state === state);
        if (group.length === 0) return null;
        return (
          <Section key={state} title={t(`recurring.states.${state}`)}>
            {group.map((overview) => (
              <RuleRow
                key={overview.rule.id}
                overview={overview}
                onPress={() => openRule(overview)}
              />
            ))}
          </Section>
        );
      })}
      {selection && (
        <RuleSheet
          overview={selection}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
