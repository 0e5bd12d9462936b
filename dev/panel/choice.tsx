import type { ReactNode } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  value: NoInfer<Value>;
  /** Each value, and the words for it. */
  options: Record<Value, string>;
  onChange(value: NoInfer<Value>): unknown;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const { label, value, options, onChange } = props;
  return (
    <label>
      <span>{label}</span>
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([option, words]) => (
          <option key={option} value={option}>
            {words}
          </option>
        ))}
      </select>
    </label>
  );
}
