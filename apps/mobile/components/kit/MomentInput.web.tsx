import { INPUT_BOX } from './FieldFrame';
import type { MomentInputProps } from './momentProps';

const wallTimeOf = (date: Date) =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);

/** The browser's own picker, since the library draws nothing here. */
export function MomentInput({ label, value, onChange }: MomentInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="2999-12-31T23:59"
      defaultValue={value && wallTimeOf(new Date(value))}
      onChange={({ target }) => onChange(new Date(target.value).toJSON() ?? '')}
      className={`${INPUT_BOX} border-edge font-sans text-16 text-white outline-none focus:border-teal`}
    />
  );
}
