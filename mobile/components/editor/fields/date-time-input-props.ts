/** What each platform's date and time control takes. Times are ISO 8601, in UTC. */
export type DateTimeInputProps = {
  label: string;
  value: string | null;
  invalid: boolean;
  onChange: (moment: string | null) => void;
};
