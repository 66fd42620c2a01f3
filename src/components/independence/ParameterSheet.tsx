import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import type { FiPlanData } from '../../domain/records';
import { FI_PLAN_BOUNDS } from '../../domain/recordSchemas';
import { useSaveFiPlan } from '../../hooks/useFiPlan';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { SliderField } from '../ui/SliderField';
import { Text } from '../ui/Text';

type ParameterName = keyof typeof FI_PLAN_BOUNDS;

export interface Parameter {
  name: ParameterName;
  label: string;
  value: number;
  step: number;
  /** Narrows FI_PLAN_BOUNDS. */
  bounds?: { min: number; max: number };
  formatValue(value: number): string;
}

interface ParameterFormProps extends Pick<SheetProps, 'onClose'> {
  plan: FiPlanData;
  hint: string;
  parameters: readonly Parameter[];
  /** Previews the plan with the unsaved values. */
  describeEffect(plan: FiPlanData): string;
  /** Further buttons, under Save. */
  children?: ReactNode;
}

function ParameterForm({
  plan,
  hint,
  parameters,
  describeEffect,
  onClose,
  children,
}: ParameterFormProps): ReactNode {
  const { t } = useI18n();
  const savePlan = useSaveFiPlan();
  const [draft, setDraft] = useState<Partial<Record<ParameterName, number>>>(() =>
    Object.fromEntries(parameters.map(({ name, value }) => [name, value])),
  );

  return (
    <>
      <Text color="secondaryText">{hint}</Text>
      {parameters.map(({ name, label, value, step, bounds, formatValue }) => (
        <SliderField
          key={name}
          label={label}
          value={draft[name] ?? value}
          valueText={formatValue(draft[name] ?? value)}
          step={step}
          {...(bounds ?? FI_PLAN_BOUNDS[name])}
          onChange={(newValue) => setDraft((current) => ({ ...current, [name]: newValue }))}
        />
      ))}
      <View collapsable={false} aria-live="polite">
        <Banner tone="primary" icon={Sparkles} message={describeEffect({ ...plan, ...draft })} />
      </View>
      <Button
        label={t('common.save')}
        isLoading={savePlan.isPending}
        onPress={() => savePlan.mutate(draft, onClose)}
      />
      {children}
    </>
  );
}

/** Edits numeric parameters of the plan with sliders, and shows their effect before saving. */
export function ParameterSheet({
  isOpen,
  title,
  ...formProps
}: ParameterFormProps & Pick<SheetProps, 'isOpen' | 'title'>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <ParameterForm {...formProps} />
    </Sheet>
  );
}
