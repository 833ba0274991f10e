import { HUNGARY_TIME_ZONE } from '@guide/core/time';
import type { PropsWithChildren } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { BrowserSimulator } from '../browser/browser-simulator';

export interface PanelProps {
  simulator: BrowserSimulator;
}

/** Uses Hungarian time, as the app does. */
export function formatClockTime(timeMs: number, timeStyle: 'short' | 'medium' = 'medium'): string {
  return new Date(timeMs).toLocaleTimeString('en-GB', { timeStyle, timeZone: HUNGARY_TIME_ZONE });
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<TValue extends string> {
  label: string;
  /** The label of each value. */
  options: Partial<Record<TValue, string>>;
  value: TValue;
  onChange: (value: NoInfer<TValue>) => void;
}

export function Choice<TValue extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<TValue>) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as TValue)}>
        {Object.entries<string | undefined>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface StoreFieldProps<TState, TField> {
  label: string;
  store: StoreApi<TState>;
  field: TField;
}

export function StoreChoice<TField extends string, TState extends Record<TField, string>>({
  store,
  field,
  ...props
}: StoreFieldProps<TState, TField> & Pick<ChoiceProps<NoInfer<TState[TField]>>, 'options'>) {
  return (
    <Choice
      {...props}
      value={useStore(store, (state) => state[field])}
      onChange={(value) => store.setState((state) => ({ ...state, [field]: value }))}
    />
  );
}

export function StoreSwitch<TField extends string, TState extends Record<TField, boolean>>({
  label,
  store,
  field,
}: StoreFieldProps<TState, TField>) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={useStore(store, (state) => state[field])}
        onChange={({ target }) =>
          store.setState((state) => ({ ...state, [field]: target.checked }))
        }
      />
    </label>
  );
}
