import { useId } from 'preact/hooks';
import './SegmentedControl.css';

interface SegmentedControlProps<Value extends string | number> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const groupName = useId();
  return (
    <div class="segmented-control" role="radiogroup" aria-label={props.label}>
      {props.options.map((option) => (
        <label key={option.value}>
          <input
            class="covering-input"
            type="radio"
            name={groupName}
            checked={option.value === props.value}
            onChange={() => props.onChange(option.value)}
          />
          <span>{option.label}</span>
        </label>
      ))}
    </div>
  );
}
