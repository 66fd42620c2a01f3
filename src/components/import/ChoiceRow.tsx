import { type ReactNode, useState } from 'react';

import { ListRow } from '../ui/ListRow';
import { type Option, OptionSheet } from '../ui/OptionSheet';

interface ChoiceRowProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

/** A row that shows the selected option, and opens the others in a sheet. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <>
      <ListRow
        variant="field"
        hasChevron
        title={props.title}
        value={label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
