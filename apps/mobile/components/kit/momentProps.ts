export interface MomentInputProps {
  label: string;
  /** ISO 8601. It is shown and chosen in the device's zone. */
  value: string;
  onChange: (value: string) => void;
}
