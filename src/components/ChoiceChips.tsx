import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { WrapRow } from './WrapRow';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

/** A single choice among a few options. The chips wrap, so no label is ever truncated. */
export function ChoiceChips<Value extends string>(props: Props<Value>) {
  return (
    <WrapRow role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.selectedValue;
        return (
          <Chip
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={label}
            icon={isSelected ? 'check' : undefined}
            tone={isSelected ? 'accent' : undefined}
            onPress={() => props.onSelect(value)}
          />
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
});
