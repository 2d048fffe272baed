import { useState, type ReactElement } from 'react';

import type { IconName } from '@ui/shared/components/Icon';
import { OptionSheet } from '@ui/shared/components/OptionSheet';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';

type Props<Value extends string> = {
  icon: IconName;
  title: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** A preference with one value out of a few, which a sheet offers. */
export function ChoiceRow<Value extends string>(props: Props<Value>): ReactElement {
  const { icon, title, values, value, getLabel, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PreferenceRow
        kind="link"
        icon={icon}
        title={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={values.map(option => ({ value: option, label: getLabel(option) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
