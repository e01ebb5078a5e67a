export type TimeInputProps = { label: string; value: Date; onChange: (time: Date) => void };
