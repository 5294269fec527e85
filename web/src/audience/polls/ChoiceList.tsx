import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiRadioboxBlank,
  mdiRadioboxMarked,
} from '@mdi/js';
import { useId } from 'preact/hooks';
import { Icon } from '../../shared/components/Icon';

const CONTROLS = {
  single: { input: { type: 'radio' }, checkedIcon: mdiRadioboxMarked, icon: mdiRadioboxBlank },
  multiple: {
    input: { type: 'checkbox' },
    checkedIcon: mdiCheckboxMarked,
    icon: mdiCheckboxBlankOutline,
  },
} as const;

interface ChoiceListProps {
  label: string;
  optionLabels: string[];
  allowMultiple: boolean;
  choices: number[];
  onChange: (choices: number[]) => void;
}

export function ChoiceList(props: ChoiceListProps) {
  const { allowMultiple, choices, onChange } = props;
  const groupName = useId();
  const control = CONTROLS[allowMultiple ? 'multiple' : 'single'];

  function toggleChoice(index: number) {
    if (!allowMultiple) onChange([index]);
    else if (choices.includes(index)) onChange(choices.filter((choice) => choice !== index));
    else onChange([...choices, index].sort((first, second) => first - second));
  }

  return (
    <fieldset class="choices" aria-label={props.label}>
      {props.optionLabels.map((optionLabel, index) => (
        <label key={index} class="choice" dir="auto" data-checked={choices.includes(index)}>
          <input
            {...control.input}
            class="covering-input"
            name={groupName}
            checked={choices.includes(index)}
            onChange={() => toggleChoice(index)}
          />
          <Icon path={choices.includes(index) ? control.checkedIcon : control.icon} />
          <span>{optionLabel}</span>
        </label>
      ))}
    </fieldset>
  );
}
