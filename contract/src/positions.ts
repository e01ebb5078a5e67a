export const POSITIONS = [1, 2, 3, 4] as const;

export type Position = (typeof POSITIONS)[number];

/** An editor's names for the two ends, where left and right mean little. */
export type Ends = { leftLabel?: string | null; rightLabel?: string | null };

export function endLabels({ leftLabel, rightLabel }: Ends): { left: string; right: string } {
  return leftLabel && rightLabel
    ? { left: leftLabel, right: rightLabel }
    : { left: 'Left', right: 'Right' };
}

export function positionLabel(position: Position, ends: Ends = {}): string {
  const { left, right } = endLabels(ends);
  const end = position <= 2 ? left : right;
  if (position === 1 || position === 4) return end;
  // An end's name may be any phrase, such as "Keep the rule".
  return ends.leftLabel && ends.rightLabel ? `Leans: ${end}` : `Leans ${end.toLowerCase()}`;
}

const CLAIMS = {
  agreed: 'Placed blind by two editors, who agreed',
  settled: 'Placed blind by two editors, who differed and settled it',
} as const;

/** What readers are told about a second placement, or null if there is nothing true to tell. */
export function placementClaim({
  placement,
}: {
  placement: keyof typeof CLAIMS | null;
}): string | null {
  return placement && CLAIMS[placement];
}
