/** Dates are calendar dates, as YYYY-MM-DD, and "" is none. */
export type DateInputProps = {
  label: string;
  value: string;
  onChange(date: string): void;
  min?: string;
  max?: string;
  invalid: boolean;
  /** What the phone's closed box reads. A browser words its own. */
  text: string;
  language: string;
  look: { dark: boolean; text: string; accent: string; fontFamily: string };
};
