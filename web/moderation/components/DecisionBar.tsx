import {useState, type ReactNode} from 'react';
import {ChipGroup} from '../../../src/components/layout/ChipGroup';
import {DecisionForm, type DecisionChoice} from './DecisionForm';
import {KeyButton} from './KeyButton';

interface DecisionBarProps<Reason extends string> {
  choices: DecisionChoice<Reason>[];
  isPending: boolean;
  /** Further buttons after the choices. */
  children?: ReactNode;
}

/** Every decision takes two steps, so that a stray key decides nothing. */
export const DecisionBar = <Reason extends string>({
  choices,
  isPending,
  children,
}: DecisionBarProps<Reason>) => {
  const [activeKey, setActiveKey] = useState<string | null>(null);
  const activeChoice = choices.find(({keyName}) => keyName === activeKey);

  return activeChoice ? (
    <DecisionForm
      choice={activeChoice}
      isPending={isPending}
      onCancel={() => setActiveKey(null)}
    />
  ) : (
    <ChipGroup>
      {choices.map(({label, keyName, tone}) => (
        <KeyButton
          key={keyName}
          {...{label, keyName, tone}}
          onPress={() => setActiveKey(keyName)}
        />
      ))}
      {children}
    </ChipGroup>
  );
};
