import type { ReactElement } from "react";
import type { DateInputProps } from "./DateInput.types";

/** The browser's own. A date can be typed past `min` and `max`, so the form still checks it. */
export function DateInput({ label, value, onChange, min, max, invalid, look }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max}
      onChange={({ target }) => onChange(target.value)}
      style={{
        minHeight: 46,
        minWidth: 0,
        padding: "0 14px",
        border: 0,
        borderRadius: 10,
        background: "none",
        color: look.text,
        fontFamily: look.fontFamily,
        fontSize: 16,
      }}
    />
  );
}
