import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Labelled, type Labelling } from './labelled';
import { Tick } from './tick';

interface Props extends Labelling {
  options: { id: string; name: string }[] | undefined;
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

/** Chooses any number of named things. With none to choose from, it shows nothing. */
export function TickList({ options = [], chosen, onChange, ...labelling }: Props): ReactNode {
  const descriptionId = useId();
  if (options.length === 0) return null;
  return (
    <Labelled {...labelling} descriptionId={descriptionId}>
      <View role="group" aria-label={labelling.label} aria-describedby={descriptionId}>
        {options.map(({ id, name }) => (
          <Tick
            key={id}
            role="checkbox"
            label={name}
            isChecked={chosen.includes(id)}
            onPress={() =>
              onChange(
                chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id],
              )
            }
          />
        ))}
      </View>
    </Labelled>
  );
}
